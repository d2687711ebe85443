/** The phone's own biometrics and passcode. No key is tied to them, so changing them loses nothing. */
export interface OwnerCheck {
  /** False on a phone with no passcode. */
  isAvailable: () => Promise<boolean>;
  /** Shows the system's prompt. False when it is cancelled or fails. */
  confirm: (title: string) => Promise<boolean>;
  /** Android pictures the app for Recents before a cover can be drawn, so it is told not to. */
  hideFromRecents: (hidden: boolean) => void;
}
