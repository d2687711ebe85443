import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pado/core/time/localTime';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { isInsideAWindow, windowsOf } from '../../../../test/support/prompts';
import { writePromptRule } from '../../database/promptRule';
import { deleteRows, putRows } from '../../database/rows';
import { saveProfile } from '../account/profile';
import { saveSettings } from '../account/settings';
import { awaitsFirstPull } from '../session/restoring';
import { keepPromptsScheduled, promptStatusOf, schedulePrompts } from './schedulePrompts';

const WINDOWS = windowsOf('09:00-12:00', '18:00-21:00');
const MIDNIGHT = Date.parse('2027-01-08T00:00+09:00');

const scheduled = (phone) => phone.device.notifier.state.getState().scheduled;
const dates = (phone) => scheduled(phone).map(({ date }) => date);
const todays = (phone) => dates(phone).filter((date) => date < MIDNIGHT);
const status = (phone) => promptStatusOf(phone.session).getState();
const eventually = (read) => expect.poll(read, { interval: 5, timeout: 10_000 });

/** A phone at 08:00 in Seoul, with its first plan made. */
async function openPhone({ permission = 'granted', windows = WINDOWS } = {}) {
  const phone = await openTestPhone({
    time: '2027-01-07T08:00+09:00',
    rows: { window: windows },
    memory: { notifierAccess: { permission } },
  });
  const { session } = phone;
  keepPromptsScheduled(session);
  onTestFinished(() => session.end('expired'));
  await schedulePrompts(session);
  return phone;
}

function comeBack({ device }) {
  device.visibility.setState('background');
  device.visibility.setState('active');
}

async function reachTheLimit({ session }) {
  const entries = ['07:00', '07:10', '07:20'].map((at) =>
    anEntry({ at: `2027-01-07T${at}+09:00` }),
  );
  await session.db.write((writer) => putRows(writer, 'entry', entries));
  return entries;
}

const subscribe = ({ session }, premiumUntil) =>
  saveProfile(session, { ...session.profile.getState(), premiumUntil });

describe('keeping prompts scheduled', () => {
  it('neither moves nor multiplies them when the app is reopened five times', async () => {
    const phone = await openPhone();
    const planned = todays(phone);
    expect([planned.length, dates(phone).length]).toEqual([3, 48]);
    for (let opening = 0; opening < 5; opening++) {
      phone.device.clock.advance(3 * HOUR_MS);
      await phone.restart();
      await schedulePrompts(phone.session);
      expect(todays(phone)).toEqual(planned.filter((date) => date > phone.device.clock.now()));
      expect(phone.device.notifier.calls).not.toContain('cancel');
    }
    expect(dates(phone)).toHaveLength(48);
  });

  it('refills the same prompts after the phone dropped them', async () => {
    const phone = await openPhone();
    const planned = dates(phone);
    phone.device.notifier.state.setState({ scheduled: [] });
    comeBack(phone);
    await eventually(() => dates(phone)).toEqual(planned);
  });

  it('moves every prompt inside a local window after travel', async () => {
    const phone = await openPhone();
    phone.device.clock.flyTo('Europe/London');
    comeBack(phone);
    const isInside = (date) => isInsideAWindow(date, WINDOWS, 'Europe/London');
    await eventually(() => dates(phone).map(isInside)).toEqual(Array(48).fill(true));
  });

  it('follows a change of count and of windows', async () => {
    const phone = await openPhone();
    await saveSettings(phone.session, { promptsPerDay: 6 });
    await eventually(() => todays(phone)).toHaveLength(6);
    const rule = { perDay: 6, windows: windowsOf('15:00-15:00') };
    await phone.session.db.write((writer) => writePromptRule(writer, rule));
    await eventually(() => todays(phone)).toEqual([Date.parse('2027-01-07T15:00+09:00')]);
  });

  it('rewords them in a new language without moving them', async () => {
    const phone = await openPhone();
    const inKorean = dates(phone).map((date) => ({ date, title: '지금 기분이 어때요?' }));
    await phone.session.preferences.change({ locale: 'ko' });
    await eventually(() => scheduled(phone)).toMatchObject(inKorean);
  });

  it.each([
    ['signedOut', 0],
    ['deleted', 0],
    ['expired', 48],
  ])('after a session ends as %s, leaves %i', async (ending, left) => {
    const phone = await openPhone();
    await phone.session.end(ending);
    expect(dates(phone)).toHaveLength(left);
  });

  it('reports a failure, and recovers on the next return', async () => {
    const phone = await openPhone();
    phone.device.sql.condition.setState('full');
    phone.device.clock.advance(2 * DAY_MS);
    await schedulePrompts(phone.session);
    expect([status(phone), dates(phone).length]).toEqual(['failed', 42]);
    phone.device.sql.condition.setState('working');
    comeBack(phone);
    await eventually(() => [status(phone), dates(phone).length]).toEqual([3, 48]);
  });
});

describe('prompts and the free limit', () => {
  it('cancels only the rest of today at the third entry, until one is deleted', async () => {
    const phone = await openPhone();
    const planned = dates(phone);
    const [{ id }] = await reachTheLimit(phone);
    await eventually(() => [status(phone), dates(phone)]).toEqual(['paused', planned.slice(3)]);
    await phone.session.db.write((writer) => deleteRows(writer, 'entry', [id]));
    await eventually(() => dates(phone)).toEqual(planned);
  });

  it('brings them back on an upgrade, and notices when it lapses with the app open', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const phone = await openPhone();
    const planned = todays(phone);
    await reachTheLimit(phone);
    await eventually(() => todays(phone)).toEqual([]);
    await subscribe(phone, phone.device.clock.now() + 10 * MINUTE_MS);
    await eventually(() => todays(phone)).toEqual(planned);
    phone.device.clock.advance(20 * MINUTE_MS);
    vi.advanceTimersByTime(MINUTE_MS);
    await eventually(() => todays(phone)).toEqual([]);
  });
});

describe('prompts and permission', () => {
  it('schedules nothing while denied, and a full day once allowed', async () => {
    const phone = await openPhone({ permission: 'denied' });
    expect([status(phone), dates(phone)]).toEqual(['denied', []]);
    phone.device.clock.advance(9 * HOUR_MS);
    phone.device.notifier.access.setState({ permission: 'granted' });
    comeBack(phone);
    await eventually(() => todays(phone)).toHaveLength(3);
  });

  it('asks on a returning user’s new phone, once their windows have arrived', async () => {
    const phone = await openPhone({ permission: 'unasked', windows: [] });
    await phone.session.db.write((writer) => awaitsFirstPull.write(writer, true));
    await schedulePrompts(phone.session);
    expect(await phone.device.notifier.permission()).toBe('unasked');
    await phone.session.db.write(async (writer) => {
      await putRows(writer, 'window', WINDOWS);
      await awaitsFirstPull.write(writer, false);
    });
    await eventually(() => todays(phone)).toHaveLength(3);
  });
});
