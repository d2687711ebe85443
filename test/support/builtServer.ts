import { type ChildProcess, exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { type Call, createCall } from './apiClient';

const ROOT = join(import.meta.dirname, '../..');

export interface BuiltServer {
  url: string;
  call: Call;
  process: ChildProcess;
  /** Resolves with the next log line that has this message. */
  logged: (message: string) => Promise<Record<string, unknown>>;
  /** Resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export async function buildServer(): Promise<void> {
  await promisify(exec)('npm run build', { cwd: ROOT });
}

/** Runs what `npm start` runs. Rejects with what it printed if it refuses to start. */
export async function startBuiltServer(env: NodeJS.ProcessEnv): Promise<BuiltServer> {
  const child = spawn(process.execPath, ['backend/dist/main.js'], { cwd: ROOT, env });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  const lines = createInterface(child.stdout);

  const logged: BuiltServer['logged'] = (message) =>
    new Promise((resolve) => {
      lines.on('line', function read(line) {
        if (!line.endsWith(`"msg":"${message}"}`)) return;
        lines.off('line', read);
        resolve(JSON.parse(line));
      });
    });

  const refusal = text(child.stderr).then((printed) => Promise.reject(new Error(printed)));
  const { port } = await Promise.race([logged('listening'), refusal]);
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    call: createCall(url),
    process: child,
    logged,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
