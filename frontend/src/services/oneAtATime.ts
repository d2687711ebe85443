import { createQueue } from '../database/createQueue';

/**
 * Runs never overlap, and all who ask during one share the next. A failure rejects for those who
 * await it and is otherwise dropped.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  const enqueue = createQueue();
  let waiting: Promise<void> | null = null;
  return () => {
    waiting ??= enqueue(() => {
      waiting = null;
      return work();
    });
    return waiting;
  };
}
