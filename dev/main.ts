import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import express from 'express';
import { createServer as createViteServer } from 'vite';
import { previewConfig } from './bundler/previewConfig';
import { DATABASE_URL, ensureDatabase } from './server/postgres';
import { GENEROUS_LIMITS } from './server/settings';
import { startStack } from './server/stack';
import { syncFaults } from './server/syncFaults';

const port = Number(process.env.PORT || 5173);
const origin = `http://localhost:${port}`;

/** Only this computer may connect: the stand-ins' controls hand out sign-in codes. */
async function listen(server: Server): Promise<void> {
  await once(server.listen(port, '127.0.0.1'), 'listening').catch(() => {
    throw new Error(`Port ${port} is taken, so stop what is using it or set PORT to another.`);
  });
}

async function start(): Promise<void> {
  await ensureDatabase(DATABASE_URL);
  const stack = await startStack({
    databaseUrl: DATABASE_URL,
    origin,
    limits: GENEROUS_LIMITS,
    environment: process.env,
  });
  const server = createHttpServer(express().use(syncFaults(), stack.app));
  const vite = await createViteServer({
    ...previewConfig('development'),
    appType: 'mpa',
    server: { middlewareMode: true, hmr: { server } },
  });
  stack.app.use(vite.middlewares);
  await listen(server);
  console.log(`Pado is running at ${origin}`);
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
