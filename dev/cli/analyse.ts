import { readFileSync } from 'node:fs';
import { findTriggers } from '@pado/core/analysis/findTriggers';
import { periodStatistics } from '@pado/core/statistics/periodStatistics';
import { readExport } from '@pado/core/transfer/readExport';

const NO_VALUES = { count: 0, mean: null, sd: null };

/** The app's own statistics and triggers, over the whole of an export. */
function analyse(file: string) {
  const { entries, healthDays, places, skipped } = readExport(readFileSync(file, 'utf8'));
  const statistics = periodStatistics(entries, healthDays);
  return {
    statistics: {
      ...statistics,
      days: statistics.days.length,
      pleasure: statistics.pleasure ?? NO_VALUES,
      arousal: statistics.arousal ?? NO_VALUES,
      dominance: statistics.dominance ?? NO_VALUES,
      bestSituation: statistics.bestSituation?.key ?? null,
      worstSituation: statistics.worstSituation?.key ?? null,
    },
    triggers: findTriggers(entries, places).map(({ entryIds, ...trigger }) => trigger),
    skipped,
  };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Name one or more JSON exports: npm run -s analyse -- FILE...');
  process.exitCode = 2;
}

for (const file of files) {
  try {
    console.log(JSON.stringify(analyse(file)));
  } catch (error) {
    // A failed file still gets its line, so that lines and files stay in step.
    const message = error instanceof Error ? error.message : String(error);
    console.log(JSON.stringify({ error: message }));
    console.error(`${file} could not be read as a Pado JSON export: ${message}`);
    process.exitCode = 1;
  }
}
