import { hex } from '@scure/base';
import { v4 as uuid } from 'uuid';
import type { Database } from '../../database/Database';
import { openDatabase } from '../../database/openDatabase';
import type { Device } from '../../device/Device';
import { forgetSecret } from '../sync/keys';

const KEY_BYTES = 32;

/** The name is random too, so a file that outlived its key is left aside and never opened. */
interface StoreSecret {
  fileName: string;
  key: string;
}

const secretName = (userId: string): string => `store.${userId}`;

async function secretFor({ keystore, cipher }: Device, userId: string): Promise<StoreSecret> {
  const saved = await keystore.get(secretName(userId));
  if (saved !== null) return JSON.parse(saved) as StoreSecret;
  const secret = { fileName: `${uuid()}.db`, key: hex.encode(cipher.randomBytes(KEY_BYTES)) };
  await keystore.set(secretName(userId), JSON.stringify(secret));
  return secret;
}

export async function openAccountStore(device: Device, userId: string): Promise<Database> {
  const { fileName, key } = await secretFor(device, userId);
  const connection = await device.sql.open(fileName, key);
  try {
    return await openDatabase(connection, device.clock);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function eraseAccountStore(
  device: Device,
  userId: string,
  db: Database,
): Promise<void> {
  await db.erase();
  await device.keystore.remove(secretName(userId));
  await forgetSecret(device, userId);
}
