export type Unsubscribe = () => void;

/** A value that changes by itself. Listeners hear changes only, not the current value. */
export interface Watched<Value> {
  getState: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}
