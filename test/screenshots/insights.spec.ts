import { range } from 'd3-array';
import { showDays } from '../browser/charts';
import {
  entriesOn,
  oldImport,
  PLEASURE_ONLY,
  twelveOverEightDays,
} from '../support/chartHistories';
import { tour } from './tour';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

tour('insights', async ({ openPhone, shoot }) => {
  const phone = await openPhone({ premium: true, history: { days: 330, perDay: 6 } });
  await phone.openInsights('trend');
  await shoot(phone, 'trend-30');
  await showDays(phone, 7);
  await phone.drawing().click();
  await scrollToTop(phone.drawing());
  await shoot(phone, 'trend-7');
  await showDays(phone, 90);
  await shoot(phone, 'trend-90');

  await phone.openInsights('space');
  await shoot(phone, 'space-90');
  await showDays(phone, 7);
  await phone.drawing().click();
  await scrollToTop(phone.drawing());
  await shoot(phone, 'space-7');

  await phone.openInsights('calendar');
  await shoot(phone, 'calendar');
  await phone.tap(phone.t('insights:month.previous'));
  await phone.tap(/^(Friday, December 18|12월 18일)/);
  await shoot(phone, 'calendar-day');
  await phone.tap(new RegExp(`${phone.t('insights:jump')}$`));
  await phone.button(phone.t('close')).hover();
  await shoot(phone, 'calendar-jump');
  await phone.tap(phone.t('close'));
  await phone.role('radio', phone.t('insights:year.name')).click();
  await phone.button(phone.t('insights:year.next')).waitFor();
  await shoot(phone, 'calendar-year');

  await phone.openInsights('reports');
  await shoot(phone, 'reports');
  for (const section of ['averages', 'highlights', 'health.title']) {
    await scrollToTop(phone.role('heading', phone.t(`reports:${section}`)));
    await shoot(phone, `reports-${section.split('.')[0]}`);
  }
});

const SPARSE_HISTORIES = {
  old: oldImport,
  one: () => entriesOn([0, 200, 201, 202, 203]),
  five: () => entriesOn([0, 0, 1, 1, 3]),
  twelve: twelveOverEightDays,
  identical: () => entriesOn(range(40), { pleasure: 1, arousal: 1, dominance: 1 }),
  imported: () => entriesOn(range(40), PLEASURE_ONLY),
  gaps: () => entriesOn([0, 1, 2, 9, 15, 26, 27, 28, 29, 80]),
};

for (const [name, entries] of Object.entries(SPARSE_HISTORIES)) {
  tour(`sparse charts, ${name}`, async ({ openPhone, shoot }) => {
    const phone = await openPhone({ rows: { entry: entries() } });
    for (const segment of ['trend', 'space', 'calendar', 'reports']) {
      await phone.openInsights(segment);
      await shoot(phone, `sparse-${name}-${segment}`);
    }
  });
}
