import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { productionSettings } from '../../test/support/productionSettings';
import { configSchema, readConfig } from './config';

const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
const sound = productionSettings({
  databaseUrl: 'postgres://localhost/pado',
  smtpUrl: 'smtp://localhost',
  openAiUrl: 'http://localhost',
});
const key = (bytes = randomBytes(32)) => bytes.toString('base64');

function problemsWith(environment) {
  try {
    readConfig(environment);
    return [];
  } catch (error) {
    return error.problems;
  }
}

test('.env.example explains every setting', () => {
  const explained = example.match(/(?<=^(# )?)[A-Z_]+(?==)/gm);
  expect(explained.sort()).toEqual(Object.keys(configSchema.shape).sort());
});

test('an unfilled .env.example is refused, with each missing setting named', () => {
  expect(problemsWith(parseEnv(example))).toEqual(
    expect.arrayContaining(['DATABASE_URL: is missing.', 'HASH_KEY: is missing.']),
  );
});

test.each([
  ['HASH_KEY', 'short', key(randomBytes(16))],
  ['HASH_KEY', 'one repeated byte', key(Buffer.alloc(32, 7))],
  ['HASH_KEY', 'a phrase', key(Buffer.from('the quick brown fox jumps over a'))],
  ['ENCRYPTION_KEYS', 'without a version', key()],
  ['ENCRYPTION_KEYS', 'with a version too high', `256:${key()}`],
  ['ENCRYPTION_KEYS', 'with one version twice', `1:${key()},1:${key()}`],
  ['PUBLIC_ORIGIN', 'without TLS', 'http://pado.example'],
  ['SMTP_URL', 'without TLS', 'smtp://pado:secret@mail.example:587'],
  ['SMTP_URL', 'not an address', 'mail.example'],
  ['PROXY_HOPS', 'not a number', 'yes'],
  ['ANDROID_CERTIFICATES', 'a SHA-1 fingerprint', Array(20).fill('1F').join(':')],
])('refuses %s %s, without showing it', (name, _, value) => {
  const problems = problemsWith({ ...sound, [name]: value });
  expect(problems).toEqual([expect.stringMatching(`^${name}: `)]);
  expect(problems[0]).not.toContain(value);
});

test('reads lists written with spaces, and a secret that ends in a new line', () => {
  const given = { ENCRYPTION_KEYS: `2:${key()}, 1:${key()}`, HASH_KEY: `${key()}\n` };
  expect(readConfig({ ...sound, ...given }).ENCRYPTION_KEYS).toMatchObject([
    { version: 2 },
    { version: 1 },
  ]);
});
