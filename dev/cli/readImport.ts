import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { axisSchema } from '@pado/core/model/entry';
import { exportEntries } from '@pado/core/transfer/exportedEntry';
import {
  checkImportSize,
  rateEntries,
  rateMoods,
  readImport,
  type MoodRatings,
} from '@pado/core/transfer/readImport';
import { z } from 'zod';
import { refusalText, skipText } from '../../frontend/src/i18n/importWords';

const USAGE = `Usage: npm run -s read-import -- FILE [--moods '{"sleepy":-0.2}']
Each mood is given a Pleasure from -1 to 1.`;

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function readArguments(): { path: string; ratings: MoodRatings } {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: { moods: { type: 'string', default: '{}' } },
    });
    const [file] = z.tuple([z.string()]).parse(positionals);
    const moods = z.record(z.string(), axisSchema).parse(JSON.parse(values.moods));
    // npm runs scripts in the project's root, and records where it was called from.
    const path = resolve(process.env.INIT_CWD ?? '', file);
    return { path, ratings: new Map(Object.entries(moods)) };
  } catch {
    return fail(USAGE);
  }
}

const { path, ratings } = readArguments();
try {
  checkImportSize(statSync(path).size);
  const zone = (at: number): number => 0 - new Date(at).getTimezoneOffset();
  const file = readImport(readFileSync(path), { now: Date.now(), zone });
  const unrated = rateMoods(file.moods, ratings).filter(({ pleasure }) => pleasure === null);
  const result = {
    entries: exportEntries(rateEntries(file, ratings)),
    unknownMoods: unrated.map(({ name }) => name),
    skipped: file.skipped.map((row) => ({ row: row.row, reason: skipText('en', row) })),
  };
  console.log(JSON.stringify(result));
} catch (error) {
  fail(refusalText('en', error));
}
