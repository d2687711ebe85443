export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ChosenFile {
  name: string;
  /** In bytes, known before any of them is loaded. */
  size: number;
  read: () => Promise<Uint8Array>;
}

export type ReportFont = 'Pretendard-Regular' | 'Pretendard-SemiBold';

export interface Files {
  /** Opens the share sheet. False when the user closes it without choosing. */
  share: (file: OutgoingFile) => Promise<boolean>;
  /** Opens the file picker. Null when the user closes it without choosing. */
  choose: () => Promise<ChosenFile | null>;
  /** Deletes the copies that sharing and choosing left behind. */
  removeTemporary: () => Promise<void>;
  /** One of the fonts installed with the app, so that no second copy swells the bundle. */
  readFont: (name: ReportFont) => Promise<Uint8Array>;
}
