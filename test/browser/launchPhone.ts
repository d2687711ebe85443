import { randomUUID } from 'node:crypto';
import type { Locale } from '@pado/core/model/settings';
import type { Browser } from '@playwright/test';
import type { TestLogin } from '../../dev/demo/testLogins';
import { storageKeysOf } from '../../dev/preview/phone/storageKeys';
import { SCREENS } from '../../dev/preview/screenSizes';
import type { TestServer } from '../support/server';
import { BrowserPhone } from './BrowserPhone';

export interface PhoneOptions extends Partial<TestLogin> {
  /** Starts at Welcome. Otherwise the phone is signed in, and a new account is past Onboarding. */
  signedOut?: boolean;
  locale?: Locale;
  theme?: 'light' | 'dark';
  screen?: keyof typeof SCREENS;
  textScale?: number;
  zone?: string;
  /** Animations are off unless asked for: they cost much without a GPU. */
  motion?: boolean;
  pixelRatio?: number;
  /** Starting values for the fakes, by the names they give to `memory`. */
  memory?: Record<string, unknown>;
}

/** A phone of its own in Chromium, with its clock set to the server's. */
export async function launchPhone(
  browser: Browser,
  server: TestServer,
  options: PhoneOptions = {},
) {
  const { locale = 'en', zone = 'Asia/Seoul', textScale = 1 } = options;
  const { email = `${randomUUID().slice(0, 8)}@example.com` } = options;
  const keys = storageKeysOf('1');
  const clock = { zone, skewMs: server.clock.state.getState().skewMs };
  const stored = { [keys.memory]: { clock, textScale, ...options.memory } };
  if (!options.signedOut) {
    stored[keys.login] = { ...options, email, settings: { onboarded: true, ...options.settings } };
  }
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));

  const context = await browser.newContext({
    locale,
    colorScheme: options.theme ?? 'light',
    viewport: SCREENS[options.screen ?? 'medium'],
    deviceScaleFactor: options.pixelRatio ?? 1,
    reducedMotion: options.motion ? 'no-preference' : 'reduce',
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
  });
  const phone = new BrowserPhone(await context.newPage(), locale, email);
  await phone.page.goto(`${server.url}/phone.html`);
  await phone.started();
  return phone;
}
