import type { Session } from './Session';

/** State that is made on first use and lives as long as its session. */
export function perSession<Value>(
  create: (session: Session) => Value,
): (session: Session) => Value {
  const values = new WeakMap<Session, Value>();
  return (session) => {
    if (!values.has(session)) values.set(session, create(session));
    return values.get(session) as Value;
  };
}
