import type { StoreApi } from 'zustand/vanilla';
import type { SqlDriver } from '../../frontend/src/device/Sql';
import type { Memory } from './memory';

export type DiskCondition = 'working' | 'full' | 'unreadable';

export interface FakeDisk extends SqlDriver {
  condition: StoreApi<DiskCondition>;
}

/** Real SQLite on a disk that can be made to fail. */
export function createFakeDisk(memory: Memory, sqlite: SqlDriver): FakeDisk {
  const condition = memory<DiskCondition>('disk', 'working');
  return {
    condition,
    open: async (name, key) => {
      const connection = await sqlite.open(name, key);
      return {
        ...connection,
        execute: async (sql, params) => {
          const now = condition.getState();
          if (now === 'unreadable') throw new Error('disk I/O error');
          if (now === 'full' && sql === 'commit') throw new Error('database or disk is full');
          return connection.execute(sql, params);
        },
      };
    },
  };
}
