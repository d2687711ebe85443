import { createHmac } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { type Database, type Queryable, transaction } from '../database/connection';
import { keyVersionOf, SEALED } from '../database/sealedColumns';
import { keyFingerprints } from '../database/tables/server';
import type { KeyMaterial, VersionedKey } from '../keys';
import { StartupError } from './StartupError';

const VERSION_PREFIX = 'ENCRYPTION_KEYS version ';

type Fingerprint = typeof keyFingerprints.$inferSelect;

const fingerprintOf = (name: string, key: Buffer): Fingerprint => ({
  name,
  fingerprint: createHmac('sha256', key).update('fingerprint').digest(),
});

const versionFingerprint = ({ version, key }: VersionedKey): Fingerprint =>
  fingerprintOf(`${VERSION_PREFIX}${version}`, key);

/** Whether an encryption key seals nothing any more. It may read every row. */
async function isRetired(tx: Queryable, { name }: Fingerprint): Promise<boolean> {
  if (!name.startsWith(VERSION_PREFIX)) return false;
  const version = Number(name.slice(VERSION_PREFIX.length));
  await tx.execute(sql`set local statement_timeout = 0`);
  for (const { column } of Object.values(SEALED)) {
    const { rowCount } = await tx.execute(
      sql`select from ${column.table} where ${keyVersionOf(column)} = ${version} limit 1`,
    );
    if (rowCount) return false;
  }
  return true;
}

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
    const problems: string[] = [];
    for (const key of recorded.filter((one) => !isHeld(one))) {
      const isDropped = !held.some(({ name }) => name === key.name);
      if (isDropped && (await isRetired(tx, key))) {
        await tx.delete(keyFingerprints).where(eq(keyFingerprints.name, key.name));
      } else {
        problems.push(`${key.name}: is missing, or not the key this database was written with.`);
      }
    }
    if (problems.length > 0) throw new StartupError(problems);
  });
}
