import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_ID, productIdOf } from '@pado/core/model/subscription';
import { afterAll, expect, test } from 'vitest';
import { Ledger } from '../../../../test/fakes/store/ledger';
import { createSigningChain } from '../../../../test/fakes/store/signingChain';
import { receiptOf } from '../../../../test/fakes/store/storeRoutes';
import { connectStores } from './connectStores';
import { appStoreSettings, playSettings } from './storeSettings';

const folder = mkdtempSync(join(tmpdir(), 'pado-stores-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(name, contents) {
  writeFileSync(join(folder, name), contents);
  return join(folder, name);
}

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const apple = {
  APP_STORE_APP_ID: '123',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_KEY_FILE: fileOf('key.p8', privateKey.export({ type: 'pkcs8', format: 'pem' })),
  APP_STORE_ROOT_FILE: fileOf('root.cer', (await createSigningChain()).root),
};

test('the production verifier refuses a stand-in’s receipt on its signature alone', async () => {
  const { ios } = connectStores({ ...appStoreSettings.parse(apple), IOS_BUNDLE_ID: APP_ID });
  const sale = new Ledger(Date.now).sell({ platform: 'ios', productId: productIdOf('yearly') });
  expect(await ios.verify(receiptOf(sale, await createSigningChain()))).toBeNull();
});

test('a store is set up wholly or not at all', () => {
  expect(connectStores({})).toEqual({});
  expect(() => connectStores({ APP_STORE_APP_ID: 123 })).toThrow('APP_STORE_KEY_ID: is missing.');
});

test('a file that is missing, or holds something else, is named', () => {
  const { error } = appStoreSettings.extend(playSettings.shape).safeParse({
    ...apple,
    APP_STORE_KEY_FILE: join(folder, 'absent'),
    PLAY_KEY_FILE: apple.APP_STORE_KEY_FILE,
  });
  expect(error.issues.map(({ path }) => path[0])).toEqual(['APP_STORE_KEY_FILE', 'PLAY_KEY_FILE']);
});
