import { once } from 'node:events';
import { pino } from 'pino';
import { createApp } from './app';
import { readConfig } from './config';
import { connect } from './connect';
import { listen } from './http/listen';
import { jobs } from './jobs';
import { scheduleJobs } from './scheduler';
import { explainFailure } from './startup/explainFailure';

const SHUTDOWN_DEADLINE_MS = 25_000;

async function serve(): Promise<void> {
  const config = readConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const dependencies = await connect(config, logger);
  const { port, drain } = await listen(createApp(dependencies), config.PORT, config.HOST);
  const stopJobs = scheduleJobs(dependencies, jobs);
  const toldToStop = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port }, 'listening');

  await toldToStop;
  logger.info('shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS).unref();
  await Promise.all([drain(), stopJobs()]);
  await dependencies.db.$client.end();
}

await serve().catch(explainFailure('Pado cannot start.'));
