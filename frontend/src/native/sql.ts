import { DocumentDirectoryPath, LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, openAsync } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { SqlDriver, SqlValue } from '../device/Sql';

const FOLDER = `${Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath}/accounts`;

export const sql: SqlDriver = {
  open: async (name, hexKey) => {
    // Plain SQLite ignores a key without a word, and would store every note readable.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher.');
    // Android's backups are switched off in its manifest.
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    // In this form the key is used as it is. A passphrase would be stretched at every launch.
    const db = await openAsync({ name, location: FOLDER, encryptionKey: `x'${hexKey}'` });

    return {
      execute: async (statement, params) =>
        (await db.executeRaw(statement, params)).rawRows as SqlValue[][],
      close: db.closeAsync,
      erase: () => Promise.resolve().then(() => db.delete()),
    };
  },
};
