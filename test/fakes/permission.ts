import type { StoreApi } from 'zustand/vanilla';
import type { NeedsPermission, Permission } from '../../frontend/src/device/Permission';
import type { Memory } from './memory';

export interface FakePermission extends NeedsPermission {
  /** `answer` is what the user will say when the system asks, which it does only once. */
  access: StoreApi<{ permission: Permission; answer: Exclude<Permission, 'unasked'> }>;
}

export function createFakePermission(memory: Memory, name: string): FakePermission {
  const access: FakePermission['access'] = memory(`${name}Access`, {
    permission: 'unasked',
    answer: 'granted',
  });
  return {
    access,
    permission: async () => access.getState().permission,
    requestPermission: async () => {
      const { permission, answer } = access.getState();
      if (permission === 'unasked') access.setState({ permission: answer });
      return access.getState().permission;
    },
  };
}
