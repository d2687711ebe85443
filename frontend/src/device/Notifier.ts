import type { NeedsPermission } from './Permission';
import type { Unsubscribe } from './Watched';

export interface PromptPayload {
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export type OpenListener = (tap: { source: 'notification' }) => void;

/** Local notifications. A prompt is known by its date, an instant in milliseconds. */
export interface Notifier extends NeedsPermission {
  schedule: (dates: number[], payload: PromptPayload) => Promise<void>;
  /** The dates that the system still holds. */
  pending: () => Promise<number[]>;
  cancel: (dates: number[]) => Promise<void>;
  /** Also clears the prompts that are on show. */
  cancelAll: () => Promise<void>;
  /** Reports each tap once. One that came while nobody listened goes to the next listener. */
  onOpen: (listener: OpenListener) => Unsubscribe;
  /** Resolves when the tap that launched the app, if one did, has been passed to `onOpen`. */
  launchReported: () => Promise<void>;
  openSettings: () => Promise<void>;
}
