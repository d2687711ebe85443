import { type Express, json } from 'express';
import { type Logger, pino } from 'pino';
import { createApp } from '../../backend/src/app';
import { openDatabase } from '../../backend/src/database/connection';
import type { Dependencies } from '../../backend/src/dependencies';
import { jobs } from '../../backend/src/jobs';
import { createKeys } from '../../backend/src/keys';
import { DEFAULT_LIMITS, type Limits } from '../../backend/src/limits';
import { createMailer } from '../../backend/src/mailer';
import { migrateDatabase } from '../../backend/src/migrate';
import { scheduleJobs } from '../../backend/src/scheduler';
import { createFakeClock, type FakeClock } from '../../test/fakes/clock';
import { type Mailbox, startMailbox } from '../../test/fakes/mailbox';
import type { OpenAiStandIn } from '../../test/fakes/openAi/server';
import { startStoreStandIn, type StoreStandIn } from '../../test/fakes/store/storeStandIn';
import { startAi } from './ai';
import { serverControls } from './controls';
import { DEV_KEYS, DEV_SITE } from './settings';

export interface StackOptions {
  databaseUrl: string;
  origin: string;
  logger?: Logger;
  /** Laid over the production figures. */
  limits?: Partial<Limits>;
  /** With `OPENAI_API_KEY` in it, the real service answers in place of the stand-in. */
  environment?: NodeJS.ProcessEnv;
}

export interface Stack {
  /** Answers the server's paths and `/dev/*`, and passes the rest on. */
  app: Express;
  dependencies: Dependencies;
  mailbox: Mailbox;
  openAi: OpenAiStandIn;
  clock: FakeClock;
  store: StoreStandIn;
  close: () => Promise<void>;
}

/** The real server on a migrated database, with local stand-ins for the services it calls. */
export async function startStack({
  databaseUrl,
  origin,
  logger = pino({ level: 'error' }),
  limits,
  environment = {},
}: StackOptions): Promise<Stack> {
  const db = openDatabase(databaseUrl, logger);
  await migrateDatabase(db);
  const mailbox = await startMailbox();
  const ai = await startAi(environment);
  const clock = createFakeClock();
  const store = await startStoreStandIn(clock.now);

  const dependencies: Dependencies = {
    db,
    logger,
    now: clock.now,
    keys: createKeys(DEV_KEYS),
    mailer: createMailer(mailbox.url, 'Pado <hello@pado.example>'),
    stores: store.stores,
    ai: ai.gateway,
    site: { ...DEV_SITE, origin },
    limits: { ...DEFAULT_LIMITS, ...limits },
  };
  const stopJobs = scheduleJobs(dependencies, jobs);

  const app = createApp(dependencies);
  app.use('/dev', json());
  app.use('/dev/store', store.phoneRoutes);
  app.use('/dev', serverControls(dependencies, mailbox, clock));
  app.use('/dev', ai.controls);

  return {
    app,
    dependencies,
    mailbox,
    openAi: ai.standIn,
    clock,
    store,
    async close() {
      await stopJobs();
      store.close();
      await mailbox.stop();
      ai.standIn.close();
      await db.$client.end();
    },
  };
}
