/**
 * Runs never overlap, and all who ask during one share the next. A failure rejects for those who
 * await it and is otherwise dropped.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let settled: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    waiting ??= settled.then(() => {
      waiting = null;
      return work();
    });
    settled = waiting.catch(() => undefined);
    return waiting;
  };
}
