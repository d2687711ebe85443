import type { Unsubscribe } from './Watched';

export interface Links {
  /** The address that launched the app, if one did. */
  launchUrl: () => Promise<string | null>;
  onUrl: (listener: (url: string) => void) => Unsubscribe;
  /** Hands a web, `tel:` or `sms:` address to the system. Rejects when nothing can open it. */
  open: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
}
