import { save, swipeAway } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';
import { anEntry } from '../support/entries';

test('entries are deleted with or without a swipe, and Undo restores several', async ({
  openPhone,
}) => {
  const entry = ['proud', 'tired', 'calm'].map((label, hour) =>
    anEntry({ label, at: `2027-01-07T1${hour}:00+09:00` }),
  );
  const phone = await openPhone({ rows: { entry } });
  const rows = phone.button(/^(Proud|Tired|Calm)/);
  await phone.openTab('History');
  await phone.tap('Edit');
  await phone.expectAccessible();

  await swipeAway(phone.button(/^Calm/));
  await phone.tap('Delete Proud, 10:00 AM');
  await expect(phone.text('2 check-ins deleted')).toBeVisible();
  await phone.tap('Undo');
  await expect(rows).toHaveCount(3);

  await phone.tap(/^Calm/);
  await phone.tap('Delete');
  await expect(rows).toHaveCount(2);
});

test('an entry from 2018 is found by search and edited, and Back asks first', async ({
  openPhone,
}) => {
  const old = anEntry({ at: '2018-05-02T21:30+09:00', note: 'Lanterns on the stream' });
  const phone = await openPhone({ history: { days: 60, perDay: 3 }, rows: { entry: [old] } });
  await phone.openTab('History');
  await phone.role('textbox', /^Search/).fill('lantern');
  await expect(phone.role('heading', 'May 2, 2018')).toBeVisible();

  await phone.tap(/Lanterns/);
  await phone.role('checkbox', 'Social').click();
  await phone.back();
  await phone.tap('Keep editing');
  await save(phone);
  await expect(phone.button(/Social.*Lanterns/)).toBeVisible();

  await phone.tap('Filters');
  await phone.role('checkbox', 'Work').click();
  await phone.expectAccessible();
  await phone.tap('Done');
  await phone.tap('Show all check-ins');
  await expect(phone.role('heading', 'Yesterday')).toBeVisible();
});

test('a failed read is an error with a retry, never an empty app', async ({ openPhone }) => {
  const phone = await openPhone({ rows: { entry: [anEntry({ label: 'proud' })] } });
  const setDisk = (condition) =>
    phone.device(({ sql }, to) => sql.condition.setState(to), condition);
  await setDisk('unreadable');
  await phone.openTab('History');
  await expect(phone.role('heading', 'This couldn’t be loaded')).toBeVisible();

  await phone.restart();
  await expect(phone.role('heading', 'Pado couldn’t start')).toBeVisible();
  await setDisk('working');
  await phone.tap('Try again');
  await expect(phone.button(/^Proud/)).toBeVisible();
});
