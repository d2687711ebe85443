import { monthPages } from '@pado/core/charts/calendar';
import { runsOf, smoothed } from '@pado/core/charts/trend';
import { addDays } from '@pado/core/time/localTime';
import { monthOf, periodAt, yearOf } from '@pado/core/time/periods';
import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { entriesOn, oldImport, PLEASURE_ONLY } from '../../../../test/support/chartHistories';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { writeHealthUse } from '../../database/healthDays';
import { readNeighbours, readYearEnds } from '../../database/loggedDays';
import { readCalendarPage, readReport, readTrend } from './readCharts';

const TODAY = '2027-01-07';
const WEEK = periodAt('weekly', TODAY, TODAY);

const sessionWith = async (entry, health = []) =>
  (await openTestPhone({ rows: { entry, health } })).session;
const stepsOn = (daysAgo) =>
  daysAgo.map((ago) => ({
    id: `${ago}`,
    date: addDays(TODAY, -ago),
    steps: 900 * ago,
    sleepHours: null,
  }));

it('breaks a line at a day without a value, and smooths nothing across the gap', async () => {
  const session = await sessionWith([
    ...entriesOn([5, 6], { pleasure: -1 }),
    ...entriesOn([0, 2], { pleasure: 1 }),
    ...entriesOn([1], { pleasure: 0, ...PLEASURE_ONLY }),
  ]);
  const trend = await readTrend(session, 7, TODAY);
  const positions = (axis) =>
    runsOf(trend, axis).map((run) => run.map((day) => day.position).join());
  expect(positions('pleasure')).toEqual(['0,1', '4,5,6']);
  expect(positions('arousal')).toEqual(['0,1', '4', '6']);
  expect(
    runsOf(trend, 'pleasure')
      .flatMap(smoothed)
      .map(({ value }) => value),
  ).toEqual([-1, -1, 6 / 9, 6 / 10, 6 / 9]);
});

it('puts an entry made at 00:30 in Seoul on the same date in Trend and Calendar', async () => {
  const session = await sessionWith([anEntry({ at: '2027-01-01T00:30+09:00' })]);
  const days = [{ date: '2027-01-01', count: 1, pleasure: 0.5 }];
  expect((await readTrend(session, 7, TODAY)).statistics.days).toMatchObject(days);
  expect((await readCalendarPage(session, monthOf(TODAY))).days).toEqual(days);
});

it('gives a month the same mean in the year view as in its report', async () => {
  const session = await sessionWith(entriesOn([0, 0, 0, 1, 4, 9]));
  const [january, february] = monthPages(await readCalendarPage(session, yearOf(TODAY)));
  const { statistics } = await readReport(session, periodAt('monthly', TODAY, TODAY));
  expect(january.pleasure).toBeCloseTo(statistics.pleasure.mean, 10);
  expect(february).toMatchObject({ count: 0, pleasure: null, mainTone: null });
});

it('finds the way across a silence of years', async () => {
  const { db } = await sessionWith([...oldImport(), ...entriesOn([0])]);
  expect(await db.read(readYearEnds)).toEqual([TODAY, '2019-03-14', '2018-12-30']);
  expect(await db.read((sql) => readNeighbours(sql, yearOf('2023-01-01')))).toEqual({
    before: '2019-03-14',
    after: TODAY,
  });
});

it('takes a week with a missed day back 30 days for its correlation, unless health is off', async () => {
  const session = await sessionWith(entriesOn([0, 1, 2, 4, 5, 6, 7, 29, 30]), stepsOn(range(40)));
  const { statistics, health } = await readReport(session, WEEK);
  expect(statistics.count).toBe(6);
  expect(health).toMatchObject([
    { measure: 'steps', isWidened: true, pairedDays: 8, r: expect.any(Number) },
  ]);

  const month = await readReport(session, periodAt('monthly', TODAY, TODAY));
  expect(month.health).toMatchObject([{ isWidened: false, pairedDays: 6, r: null }]);
  await session.db.write((writer) => writeHealthUse(writer, 'off'));
  expect((await readReport(session, WEEK)).health).toEqual([]);
});

it.each([
  { days: 7, lift: 0.6, contrast: { brightest: 'evening', heaviest: 'morning' } },
  { days: 7, lift: 0.12, contrast: null },
  { days: 3, lift: 0.6, contrast: null },
])('judges evenings $lift brighter over $days days', async ({ days, lift, contrast }) => {
  const entries = range(days).flatMap((ago) => {
    const [date, pleasure] = [addDays(TODAY, -ago), 0.3 * Math.sin(ago)];
    return [
      anEntry({ at: `${date}T09:00+09:00`, pleasure }),
      anEntry({ at: `${date}T19:00+09:00`, pleasure: lift - pleasure }),
    ];
  });
  expect((await readReport(await sessionWith(entries), WEEK)).contrast).toEqual(contrast);
});
