import { pino } from 'pino';
import { readConfig } from './config';
import { connect, keyMaterialOf } from './connect';
import { resealAll } from './database/resealAll';
import { explainFailure } from './startup/explainFailure';

// `npm run reseal`: the step of a key change after which the old key can be dropped.

async function reseal(): Promise<void> {
  const config = readConfig(process.env);
  const { db } = await connect(config, pino({ level: config.LOG_LEVEL }));
  const moved = await resealAll(db, keyMaterialOf(config));
  process.stdout.write(`Moved ${moved} values to key ${config.ENCRYPTION_KEYS[0].version}.\n`);
  await db.$client.end();
}

await reseal().catch(explainFailure('Resealing stopped. It is safe to run again.'));
