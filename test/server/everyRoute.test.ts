import { gzipSync } from 'node:zlib';
import { deleteAccount } from '@pado/core/api/account';
import { signOut } from '@pado/core/api/auth';
import { API_PREFIX } from '@pado/core/api/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { DEFAULT_MAX_BODY_BYTES } from '../../backend/src/http/readInput';
import { routes } from '../../backend/src/routes';
import { startTestServer } from '../support/server';

// These tests walk the server's own list of routes, so they cover a new one without being told.

const server = await startTestServer();
afterAll(server.close);

const user = await server.signUp({ premium: true });
const [signedOut, deleted] = [await server.signUp(), await server.signUp()];
await server.call(signOut, {}, signedOut.token);
await server.call(deleteAccount, {}, deleted.token);

async function refusalOf(method, path, body?, headers = {}) {
  const response = await fetch(server.url + API_PREFIX + path, {
    method,
    body,
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
  return (await response.json()).error?.code;
}

describe.each(routes.map(({ contract }) => contract))('$method $path', (contract) => {
  const { method, path, access, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = contract;
  const statusWith = (token?) => server.call(contract, {}, token).catch(({ status }) => status);

  if (access !== 'public') {
    test('refuses a token that is missing, made up, revoked or deleted', async () => {
      if (access === 'user') expect(await statusWith()).toBe(401);
      expect(await statusWith('made-up')).toBe(401);
      expect(await statusWith(signedOut.token)).toBe(401);
      expect(await statusWith(deleted.token)).toBe(410);
    });
  }

  if (method !== 'post') {
    test('refuses a NUL in the query', async () => {
      expect(await refusalOf(method, `${path}?id=%00`)).toBe('invalid_request');
    });
    return;
  }

  test('refuses a malformed body', async () => {
    const deep = `{"a":${'['.repeat(5_000)}${']'.repeat(5_000)}}`;
    for (const body of ['{', 'null', '7', '[]', '{"a":"\\u0000"}', '{"\\u0000":1}', deep]) {
      expect(await refusalOf(method, path, body), body.slice(0, 20)).toBe('invalid_request');
    }
    for (const headers of [
      { 'Content-Type': 'text/plain' },
      { 'Content-Type': 'application/json; charset=euc-kr' },
      { 'Content-Encoding': 'gzip' },
    ]) {
      expect(await refusalOf(method, path, '{}', headers)).toBe('invalid_request');
    }
  });

  test('refuses an oversized body, compressed or not', async () => {
    const body = JSON.stringify({ a: 'a'.repeat(maxBodyBytes) });
    const compressed = { 'Content-Encoding': 'gzip' };
    expect(await refusalOf(method, path, body)).toBe('too_large');
    expect(await refusalOf(method, path, gzipSync(body), compressed)).toBe('too_large');
  });
});

test.each([
  ['get', '/nowhere'],
  ['get', '/%E0%A4%A'],
  ['put', '/account'],
])('%s %s is not found', async (method, path) => {
  expect(await refusalOf(method, path)).toBe('not_found');
});
