import type { KeyValueStore } from '../device/KeyValueStore';
import type { Notifier, OpenListener } from '../device/Notifier';

const TAPPED_KEY = 'notifier.tapped';
const TAPS_REMEMBERED = 100;

interface TapInbox extends Pick<Notifier, 'onOpen'> {
  receive: (notificationId: string) => Promise<void>;
}

/**
 * Turns the system's reports into one `onOpen` a tap. A tap can be reported by two routes at once,
 * before anyone listens, or again when Android relaunches the app from its old intent.
 */
export function createTapInbox(storage: KeyValueStore): TapInbox {
  const listeners = new Set<OpenListener>();
  let isTapWaiting = false;
  let tapped: Promise<Set<string>> | undefined;

  function handOver(): void {
    if (!isTapWaiting || listeners.size === 0) return;
    isTapWaiting = false;
    for (const listener of listeners) listener({ source: 'notification' });
  }

  return {
    async receive(notificationId) {
      // Storage only guards against replays, so its failure must not cost the user the tap.
      tapped ??= storage
        .get(TAPPED_KEY)
        .then((stored) => new Set(JSON.parse(stored ?? '[]') as string[]))
        .catch(() => new Set<string>());
      const ids = await tapped;
      if (ids.has(notificationId)) return;
      ids.add(notificationId);
      isTapWaiting = true;
      handOver();
      const latest = JSON.stringify([...ids].slice(-TAPS_REMEMBERED));
      await storage.set(TAPPED_KEY, latest).catch(() => undefined);
    },
    onOpen(listener) {
      listeners.add(listener);
      handOver();
      return () => listeners.delete(listener);
    },
  };
}
