import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { simulatePerson } from '../../test/support/simulation/simulatePerson';

it('prints one line for each file, in order, and fails if one is no export', () => {
  const folder = mkdtempSync(join(tmpdir(), 'pado-analyse-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const entries = simulatePerson({ effects: { meeting: -0.6 } }).map(
    ({ id, pleasure, situations, createdAt }) => ({
      id,
      pleasure,
      situations,
      createdAt: new Date(createdAt),
    }),
  );
  const head = { format: 'pado-export', version: 1 };
  const files = [{ ...head, entries }, 'no export', { ...head, entries: [] }].map((content, at) => {
    const file = join(folder, `${at}.json`);
    writeFileSync(file, JSON.stringify(content));
    return file;
  });

  const run = spawnSync('npm', ['run', '-s', 'analyse', '--', ...files], { encoding: 'utf8' });

  const [full, refused, empty] = run.stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(full.statistics).toMatchObject({ count: entries.length, worstSituation: 'meeting' });
  expect(full.triggers[0]).toMatchObject({ kind: 'situation', key: 'meeting', grade: 'strong' });
  expect(empty).toMatchObject({ statistics: { count: 0, pleasure: { mean: null } }, triggers: [] });
  expect(refused).toHaveProperty('error');
  expect(run.stderr).toContain(files[1]);
  expect(run.status).toBe(1);
});
