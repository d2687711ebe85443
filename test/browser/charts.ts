import { lastDays } from '@pado/core/time/localTime';
import { formatFor } from '../../frontend/src/i18n/format';
import type { BrowserPhone } from './BrowserPhone';
import { START_TIME } from './fixtures';

/** Chooses the period of Trend or Space, and waits for its chart. */
export async function showDays(phone: BrowserPhone, count: number) {
  const dates = formatFor(phone.locale).range(lastDays(count, START_TIME.slice(0, 10)));
  await phone.role('radio', phone.t('days', { count })).click();
  await phone.text(new RegExp(`^${dates}`)).waitFor();
}

/** Drags a finger from the middle of the chart. A mouse would never scroll the page. */
export async function dragOverChart(phone: BrowserPhone, { across = 0, down = 0 }) {
  const { x, y, width, height } = await phone.drawing().boundingBox();
  const screen = await phone.page.context().newCDPSession(phone.page);
  for (let step = 0; step <= 6; step++) {
    await screen.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + (across * step) / 6, y: y + height / 2 + (down * step) / 6 },
      ],
    });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
