import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { DAYLIO_CSV } from '../../test/support/importFiles';

const folder = mkdtempSync(join(tmpdir(), 'pado-import-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(content) {
  const file = join(folder, 'diary.csv');
  writeFileSync(file, content);
  const script = join(import.meta.dirname, 'readImport.ts');
  const env = { ...process.env, TZ: 'Asia/Seoul' };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', script, file], { env });
}

test('prints entries in the export format, the moods to rate and the rows it skipped', async () => {
  expect(JSON.parse((await run(DAYLIO_CSV)).stdout)).toMatchObject({
    entries: [{ createdAt: '2024-04-14T21:15:00+09:00' }, { note: '느린 밤\n=1+1' }],
    unknownMoods: ['frazzled'],
    skipped: [{ row: 4, reason: '“2024-04-31” can’t be read as a date.' }],
  });
});

test('exits 1 with the message that the user would see', async () => {
  await expect(run(Buffer.from(DAYLIO_CSV, 'utf16le'))).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('This file is not UTF-8 text'),
  });
});
