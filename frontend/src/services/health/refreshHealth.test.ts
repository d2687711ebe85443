import { datesIn, DAY_MS, lastDays } from '@pado/core/time/localTime';
import { describe, expect, it, vi } from 'vitest';
import { openTestPhone } from '../../../../test/support/phone';
import { readHealthDays, readStoredHealthDays } from '../../database/healthDays';
import { keepHealthFresh, refreshHealth, switchHealth } from './refreshHealth';

const TODAY = '2027-01-07';
const aDay = (fields) => ({ date: TODAY, steps: 6000, sleepHours: 7, ...fields });
const seoul = (time) => Date.parse(`2027-01-${time}+09:00`);
const shown = ({ session }) =>
  session.db.read((sql) => readHealthDays(sql, { start: '2026-01-01', end: '2027-12-31' }));

async function switchedOn(recorded, options) {
  const phone = await openTestPhone({ time: seoul('07T14:00'), ...options });
  phone.device.health.record(recorded);
  await switchHealth(phone.session, true);
  return phone;
}

describe('health', () => {
  it('reads 30 days at the first grant, the first night whole', async () => {
    const recorded = datesIn(lastDays(40, TODAY)).map((date) => aDay({ date, sleepHours: 9 }));
    expect(await shown(await switchedOn(recorded))).toEqual(recorded.slice(10));
  });

  it('gives 7 h 5 min for a night that a phone and a watch both recorded', async () => {
    const asleep = [
      { start: seoul('06T23:00'), end: seoul('07T03:40') },
      { start: seoul('06T23:00'), end: seoul('07T06:05') },
    ];
    const phone = await switchedOn([], { memory: { health: { asleep } } });
    expect(await shown(phone)).toEqual([aDay({ steps: null, sleepHours: 425 / 60 })]);
  });

  it('keeps a real zero, and treats an impossible figure as missing', async () => {
    const still = aDay({ date: '2027-01-05', steps: 0, sleepHours: null });
    const phone = await switchedOn([still, aDay({ steps: 99_999_999 })]);
    expect(await shown(phone)).toEqual([still, aDay({ steps: null })]);
  });

  it('takes each field’s maximum over the account’s phones', async () => {
    const other = { id: `${TODAY}:other`, ...aDay({ steps: 12, sleepHours: 8 }) };
    const phone = await switchedOn([aDay({ sleepHours: null })], { rows: { health: [other] } });
    expect(await shown(phone)).toEqual([aDay({ sleepHours: 8 })]);
  });

  it('refreshes on return, and writes only when something changed', async () => {
    const phone = await switchedOn([aDay()]);
    const written = vi.fn();
    phone.session.db.onChange(['health'], written);
    keepHealthFresh(phone.session);
    await refreshHealth(phone.session);
    expect(written).not.toHaveBeenCalled();

    phone.device.visibility.setState('background');
    phone.device.health.record([aDay({ steps: 204 })]);
    phone.device.visibility.setState('active');
    await expect.poll(() => shown(phone), { timeout: 10_000 }).toEqual([aDay({ steps: 6204 })]);
  });

  it('finds by the next day what a watch handed over late', async () => {
    const phone = await switchedOn([aDay()]);
    phone.device.health.record([aDay({ date: '2027-01-01' })]);
    phone.device.clock.advance(DAY_MS);
    await refreshHealth(phone.session);
    expect(await shown(phone)).toEqual([aDay({ date: '2027-01-01' }), aDay()]);
  });

  it('erases nothing when the store goes quiet, as it does after a refusal on iOS', async () => {
    const phone = await switchedOn([aDay()]);
    phone.device.health.state.setState({ walks: [], asleep: [] });
    await refreshHealth(phone.session);
    expect(await shown(phone)).toEqual([aDay()]);
  });

  it.each([
    ['denied', { healthAccess: { answer: 'denied' } }],
    ['missing', { health: { condition: 'missing' } }],
    ['failing', { health: { condition: 'failing' } }],
  ])('stores nothing and raises no error when the store is %s', async (_, memory) => {
    const { session } = await switchedOn([aDay()], { memory });
    expect(await session.db.read(readStoredHealthDays)).toEqual([]);
  });

  it('hides while permission is withdrawn, and returns with it', async () => {
    const phone = await switchedOn([aDay()]);
    for (const [permission, days] of [
      ['denied', []],
      ['granted', [aDay()]],
    ]) {
      phone.device.health.access.setState({ permission });
      await refreshHealth(phone.session);
      expect(await shown(phone)).toEqual(days);
    }
  });

  it('hides and stops reading when switched off, but keeps what it had', async () => {
    const phone = await switchedOn([aDay()]);
    await switchHealth(phone.session, false);
    phone.device.health.record([aDay()]);
    await refreshHealth(phone.session);
    expect(await shown(phone)).toEqual([]);
    expect(await phone.session.db.read(readStoredHealthDays)).toEqual([aDay()]);
  });
});
