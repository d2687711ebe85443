import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readArchive } from '../../frontend/src/database/archive';
import { importInto } from '../support/importFiles';
import { openTestPhone } from '../support/phone';

// People keep exports for years. These files are never rewritten: a new format adds new ones.
async function importSample(name) {
  const phone = await openTestPhone({ time: '2027-02-01' });
  await importInto(phone, readFileSync(new URL(`samples/${name}`, import.meta.url)));
  return phone.session.db.read(readArchive);
}

test.each(['export-1.json', 'export-1.csv'])("the first release's %s opens", async (name) => {
  const { entries, situations } = await importSample(name);
  expect(situations).toMatchObject([{ name: '야근 | late' }]);
  expect(entries).toMatchObject([
    { pleasure: 0.4, arousal: null, source: 'import', localDate: '2018-03-02', utcOffset: -300 },
    {
      id: '0b9f6c1e-52d4-4c0a-8f57-3a1e6d2b7c90',
      pleasure: -0.45,
      arousal: 0.6,
      dominance: -0.3,
      label: 'tense',
      situations: ['commute', situations[0].id],
      note: '=늦었다, "또"\n3 < 5',
      lat: 37.5512,
      lng: 126.9882,
      accuracy: 12.5,
      placeName: 'transit',
      source: 'notification',
      localDate: '2027-01-05',
      createdAt: Date.parse('2027-01-05T00:30:00.250+09:00'),
      updatedAt: Date.parse('2027-01-05T09:10:00+09:00'),
    },
  ]);
});

test('the JSON also holds health days and place categories', async () => {
  expect(await importSample('export-1.json')).toMatchObject({
    healthDays: [{ date: '2027-01-05', steps: 8432, sleepHours: null }],
    places: [{ lat: 37.5512, lng: 126.9882, category: 'transit' }],
  });
});

test('a Daylio row gets the id it always has, so that an old import is recognised', async () => {
  const phone = await openTestPhone();
  await importInto(phone, 'full_date,time,mood\n2018-03-02,20:00,good');
  const { entries } = await phone.session.db.read(readArchive);
  expect(entries[0].id).toBe('9d67ea55-9fee-5355-8384-6e99f7c73afb');
});
