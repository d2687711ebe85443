import type { BrowserPhone } from '../browser/BrowserPhone';
import { expect, test } from '../browser/fixtures';
import type { PhoneOptions } from '../browser/launchPhone';
import type { TestServer } from '../support/server';

const VARIANTS: Record<string, PhoneOptions> = {
  'en-light': { locale: 'en', theme: 'light' },
  'en-dark': { locale: 'en', theme: 'dark', screen: 'large' },
  'ko-light': { locale: 'ko', theme: 'light', screen: 'small' },
  'ko-dark': { locale: 'ko', theme: 'dark' },
  'en-small': { locale: 'en', theme: 'light', screen: 'small' },
  'en-200': { locale: 'en', theme: 'light', textScale: 2 },
};

interface Guide {
  server: TestServer;
  openPhone: (options?: PhoneOptions) => Promise<BrowserPhone>;
  /** Saves `screenshots/<variant>/<name>.png`, and checks the screen with axe. */
  shoot: (phone: BrowserPhone, name: string) => Promise<void>;
}

/** Waits out the first upload, during which every entry is marked as unsynced. */
export async function untilSynced(phone: BrowserPhone) {
  await phone.settle();
  await expect(phone.role('img', phone.t('entry.local'))).toHaveCount(0);
}

/** Walks through a feature's screens once for each language, theme and size. */
export function tour(feature: string, walk: (guide: Guide) => Promise<void>) {
  for (const [variant, look] of Object.entries(VARIANTS)) {
    test(`${feature} ${variant}`, ({ openPhone, server }) =>
      walk({
        server,
        openPhone: (options) => openPhone({ ...options, ...look }),
        shoot: async (phone, name) => {
          const looking = phone.role('progressbar', phone.t('coach:insight.looking'));
          await looking.waitFor({ state: 'detached' });
          await phone.expectAccessible();
          await phone.page.screenshot({ path: `screenshots/${variant}/${name}.png` });
        },
      }));
  }
}
