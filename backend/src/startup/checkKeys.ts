import { createHmac } from 'node:crypto';
import { type Database, transaction } from '../database/connection';
import { keyFingerprints } from '../database/tables/server';
import type { KeyMaterial, VersionedKey } from '../keys';
import { StartupError } from './StartupError';

type Fingerprint = typeof keyFingerprints.$inferSelect;

const fingerprintOf = (name: string, key: Buffer): Fingerprint => ({
  name,
  fingerprint: createHmac('sha256', key).update('fingerprint').digest(),
});

const versionFingerprint = ({ version, key }: VersionedKey): Fingerprint =>
  fingerprintOf(`ENCRYPTION_KEYS version ${version}`, key);

/**
 * Refuses keys other than those this database was written with. With a wrong one the server would
 * fail to read old rows and give returning users new, empty accounts.
 */
export function checkKeys(db: Database, { encryption, hash }: KeyMaterial): Promise<void> {
  const hashing = fingerprintOf('HASH_KEY', hash);
  const held = [hashing, ...encryption.map(versionFingerprint)];
  const isHeld = ({ name, fingerprint }: Fingerprint): boolean =>
    held.some((key) => key.name === name && key.fingerprint.equals(fingerprint));

  return transaction(db, async (tx) => {
    const aboutToWriteWith = [hashing, versionFingerprint(encryption[0])];
    await tx.insert(keyFingerprints).values(aboutToWriteWith).onConflictDoNothing();
    const recorded = await tx.select().from(keyFingerprints);
    const problems = recorded
      .filter((key) => !isHeld(key))
      .map(({ name }) => `${name}: is missing, or not the key this database was written with.`);
    if (problems.length > 0) throw new StartupError(problems);
  });
}
