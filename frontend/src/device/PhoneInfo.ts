export interface PhoneInfo {
  platform: 'ios' | 'android';
  /** Shown in the list of signed-in phones: "iPhone 17". */
  model: string;
  appVersion: string;
  /** ISO 639 codes, most preferred first. */
  languages: string[];
  /** ISO 3166 code of the phone's region. */
  region: string;
}
