import { datesIn, lastDays } from '@pado/core/time/localTime';
import { dragOverChart, showDays } from '../browser/charts';
import { expect, test } from '../browser/fixtures';
import {
  entriesOn,
  oldImport,
  PLEASURE_ONLY,
  twelveOverEightDays,
} from '../support/chartHistories';

test('acceptance 10: the weekly report shows mean P, A and D and a steps correlation', async ({
  openPhone,
}) => {
  const phone = await openPhone({ rows: { entry: twelveOverEightDays() } });
  const steps = [3100, 2500, 9000, 7200, 4100, 5000, 11800, 8300];
  const days = datesIn(lastDays(8, '2027-01-07')).map((date, index) => ({
    date,
    steps: steps[index],
    sleepHours: null,
  }));
  await phone.device(({ health }, recorded) => health.record(recorded), days);
  await phone.openSettings();
  await phone.role('switch', /^Health/).click();
  await phone.back();

  await phone.openInsights('reports');
  const figure = (name) => phone.page.getByTestId(name);
  await expect(phone.text('11 check-ins on 7 days')).toBeVisible();
  await expect(figure('mean-pleasure')).toContainText(/\+0.03.*SD 0.62/);
  await expect(figure('mean-arousal')).toContainText(/Arousal0.00SD 0.59/);
  await expect(figure('mean-dominance')).toContainText(/\+0.05.*SD 0.56/);
  await expect(figure('correlation-steps')).toContainText('Correlation +0.65 · 7 days');
  await expect(figure('correlation-sleep')).toHaveCount(0);
  await phone.expectAccessible();

  await phone.role('radio', 'Month').click();
  await expect(phone.button(/^January 2027/)).toBeVisible();
  await expect(phone.button('Next month')).toBeDisabled();
  await phone.tap('Previous month');
  await expect(phone.text('1 check-in on 1 day')).toBeVisible();
  await expect(phone.button('Previous month')).toBeDisabled();
});

test('Trend and Space answer a touch, lead to their entries and let the page scroll', async ({
  openPhone,
}) => {
  const entry = [
    ...entriesOn([0, 1, 2, 6], { pleasure: 0.8, arousal: -0.6, situations: ['home'] }),
    ...entriesOn([3], { pleasure: -0.2, arousal: 0.1, label: 'tense', situations: ['work'] }),
    ...entriesOn([5], PLEASURE_ONLY),
  ];
  const phone = await openPhone({ rows: { entry } });
  await phone.openInsights('trend');
  await expect(phone.drawing()).toHaveAccessibleName(/6 of 7 days logged.*Arousal: lowest −0.60/);
  await phone.role('checkbox', /^Arousal/).click();
  await expect(phone.drawing()).not.toHaveAccessibleName(/Arousal/);
  await dragOverChart(phone, { across: 150 });
  await expect(phone.button('See the check-in on Jan 7')).toBeVisible();
  await phone.drawing().click();
  await phone.expectAccessible();

  const picture = await phone.drawing().screenshot();
  await phone.tap('See the check-in on Jan 4');
  await expect(phone.button(/^Tense/)).toBeVisible();
  await phone.back();
  await phone.openTab('Home');
  await phone.openTab('Insights');
  await expect.poll(async () => picture.equals(await phone.drawing().screenshot())).toBe(true);

  await phone.openInsights('space');
  await showDays(phone, 30);
  await expect(phone.role('heading', 'Mostly pleasant and calm')).toBeVisible();
  await expect(phone.text(/^1 imported check-in has no Arousal/)).toBeVisible();
  await phone.drawing().click();
  await expect(phone.text('Tense · Jan 4')).toBeVisible();
  await phone.expectAccessible();
  await phone.role('radio', 'Home').click();
  await expect(phone.drawing()).toHaveAccessibleName(/Anxious 0, Exuberant 0, Bored 0, Relaxed 4/);

  const top = async () => (await phone.drawing().boundingBox()).y;
  const before = await top();
  await dragOverChart(phone, { down: -120 });
  await expect.poll(top).toBeLessThan(before - 50);
  await expect(phone.button(/^See the 4 check-ins/)).toBeVisible();
});

test('a history that ended years ago is a tap or two away', async ({ openPhone }) => {
  const phone = await openPhone({ screen: 'small', rows: { entry: oldImport() } });
  await phone.openInsights('trend');
  await expect(phone.text(/^Your last one was on Mar 14, 2019/)).toBeVisible();
  await phone.tap('See it in Calendar');
  await expect(phone.role('heading', 'Thursday, March 14')).toBeInViewport();
  await expect(phone.button('Wednesday, March 13, No check-ins')).toBeVisible();
  await phone.expectAccessible();

  await phone.role('radio', 'Year').click();
  await phone.tap('Previous year');
  await expect(phone.button(/^August 2018/)).toBeDisabled();
  await phone.tap(/^September 2018/);
  await phone.tap(/^Monday, September 17/);
  await expect(phone.button('Previous month')).toBeDisabled();
  await expect(phone.button(/^Very pleasant.*Exercise/)).toBeVisible();

  await phone.openInsights('reports');
  await phone.tap('Go to Mar 14, 2019');
  await expect(phone.text('Not recorded')).toHaveCount(2);
  await phone.tap(/^Mar 10 – Mar 16, 2019/);
  await phone.role('radio', '2018').click();
  await phone.tap(/^October 2018/);
  await expect(phone.button(/^Oct 28 – Nov 3, 2018/)).toBeVisible();
});
