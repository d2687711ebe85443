import { test as base, expect } from '@playwright/test';
import type { TestServer } from '../support/server';
import type { BrowserPhone } from './BrowserPhone';
import { launchPhone, type PhoneOptions } from './launchPhone';
import { startPreviewServer } from './previewServer';

/** A Thursday afternoon in Seoul. Every test starts here, so none depends on the real date. */
export const START_TIME = '2027-01-07T14:41:00+09:00';

type OpenPhone = (options?: PhoneOptions) => Promise<BrowserPhone>;

export const test = base.extend<{ openPhone: OpenPhone }, { server: TestServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startPreviewServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  openPhone: async ({ browser, server }, use, testInfo) => {
    const phones: BrowserPhone[] = [];
    server.clock.setTime(START_TIME);
    await use(async (options) => {
      const phone = await launchPhone(browser, server, options);
      phones.push(phone);
      return phone;
    });
    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      }
      await page.context().close();
    }
    expect(
      phones.flatMap((phone) => phone.complaints),
      'the console stays clean',
    ).toEqual([]);
  },
});

export { expect };
