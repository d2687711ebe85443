import { AxeBuilder } from '@axe-core/playwright';
import type { Locale } from '@pado/core/model/settings';
import { expect, type Page } from '@playwright/test';
import { translatorFor } from '../../frontend/src/i18n/translate';
import type { FakeDevice } from '../fakes/device';

type Name = string | RegExp;

/** The bottom-sheet library's browser build says this whenever a sheet goes away. */
const SHEET_CLOSED_REMARK = 'could not find scrollable ref!';

/** The app in one browser page, driven as a person would: by what is on screen. */
export class BrowserPhone {
  /** Errors and warnings from the console. A test fails if any is left here. */
  readonly complaints: string[] = [];

  constructor(
    readonly page: Page,
    public locale: Locale,
    readonly email: string,
  ) {
    page.on('pageerror', (error) => this.complaints.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium's own remarks, on refused requests and its software GPU, carry no arguments.
      const isFromScript = message.args().length > 0;
      if (message.text() === SHEET_CLOSED_REMARK) return;
      if (isFromScript && ['error', 'warning'].includes(message.type()))
        this.complaints.push(message.text());
    });
  }

  /** The app's own wording in this phone's language: `t('home:emptyTitle')`. */
  t(key: string, values = {}): string {
    return translatorFor(this.locale, 'common')(key, values);
  }

  role(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name) {
    return this.role('button', name);
  }

  /** Text on the screen in front, not on one that it covers. */
  text(text: Name) {
    const inFront = this.page.locator(':visible:not([aria-hidden=true] *)');
    return this.page.getByText(text, { exact: true }).and(inFront);
  }

  /** The chart or the map. */
  drawing() {
    return this.role('img').filter({ has: this.page.locator('canvas') });
  }

  tap(name: Name) {
    return this.button(name).click();
  }

  back() {
    return this.tap(this.t('back'));
  }

  openTab(tab: 'Home' | 'History' | 'Insights' | 'Map') {
    return this.role('tab', this.t(`tabs.${tab}`)).click();
  }

  async openInsights(segment: string) {
    await this.openTab('Insights');
    await this.role('radio', this.t(`insights:segment.${segment}`)).click();
  }

  /** From any tab. `page` is the route name of one of the rows. */
  async openSettings(page?: string) {
    await this.openTab('Home');
    await this.tap(this.t('settings:title'));
    if (page) await this.tap(new RegExp(`^${this.t(`settings:page.${page}`)}`));
  }

  /** Runs a function in the page, on the phone's fakes. It can use only its two arguments. */
  async device<Result, Input>(act: (device: FakeDevice, input: Input) => Result, input?: Input) {
    const device = await this.page.evaluateHandle(() => window.phone);
    return device.evaluate(act, input);
  }

  setOnline(isOnline: boolean) {
    return this.device(({ online }, value) => online.setState(value), isOnline);
  }

  async started() {
    await this.page
      .getByRole('heading')
      .first()
      .waitFor({ timeout: 120_000 })
      .catch((error) => {
        throw new Error(`The app did not start: ${this.complaints.join('\n')}`, { cause: error });
      });
  }

  /** Kills the app and opens it again. */
  async restart() {
    await this.page.reload();
    await this.started();
  }

  /** Waits for reads, fonts and the frames that draw them. */
  async settle() {
    await expect(this.role('progressbar', this.t('loading'))).toHaveCount(0);
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
    });
  }

  async expectAccessible() {
    await this.settle();
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .exclude('.system-bars')
      .options({ resultTypes: ['violations'] })
      .analyze();
    const grave = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
    expect.soft(grave).toEqual([]);
  }
}
