import type { Links } from '../../frontend/src/device/Links';
import type { Memory } from './memory';

export interface FakeLinks extends Links {
  /** What the app handed to the system, oldest first. */
  opened: string[];
  /** Another app opens this address while Pado runs. */
  receive: (url: string) => void;
  /** The next launch is caused by this address. */
  launchWith: (url: string) => void;
}

export function createFakeLinks(memory: Memory): FakeLinks {
  const nextLaunch = memory<string | null>('launchUrl', null);
  const launchUrl = nextLaunch.getState();
  nextLaunch.setState(null);
  const listeners = new Set<(url: string) => void>();
  const opened: string[] = [];

  return {
    opened,
    launchUrl: async () => launchUrl,
    onUrl: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    open: async (url) => void opened.push(url),
    openAppSettings: async () => void opened.push('app-settings:'),
    receive: (url) => listeners.forEach((listener) => listener(url)),
    launchWith: (url) => nextLaunch.setState(url),
  };
}
