import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * Where a fake keeps what a real phone would keep outside the app: permissions, pending
 * notifications, purchases. Asking twice for a name gives the same store. Values are JSON.
 */
export type Memory = <State>(name: string, initial: State) => StoreApi<State>;

export function createMemory(
  saved: Record<string, unknown> = {},
  onChange: (name: string, state: unknown) => void = () => undefined,
): Memory {
  const stores = new Map<string, StoreApi<unknown>>();
  return <State>(name: string, initial: State) => {
    if (!stores.has(name)) {
      const store = createStore<unknown>(() => initial);
      if (name in saved) store.setState(saved[name]);
      store.subscribe((state) => onChange(name, state));
      stores.set(name, store);
    }
    return stores.get(name) as StoreApi<State>;
  };
}
