import { createStore } from 'zustand/vanilla';
import { eraseHidden, setHidden } from '../../database/hiddenEntries';
import { perSession } from '../session/perSession';
import type { Session } from '../session/Session';

const UNDO_MS = 5000;

interface Deletion {
  entryId: string;
  timer: ReturnType<typeof setTimeout>;
}

/** The deletions that can still be undone. Each has its own five seconds. */
export const undoableDeletions = perSession(() => createStore<Deletion[]>(() => []));

/** An entry that cannot be erased now stays hidden, and is erased at the next launch. */
export function finishDeletions({ db }: Session, entryId?: string): void {
  db.write((writer) => eraseHidden(writer, entryId)).catch(() => undefined);
}

export async function deleteEntry(session: Session, entryId: string): Promise<void> {
  const deletions = undoableDeletions(session);
  await session.db.write((writer) => setHidden(writer, [entryId], true));
  if (deletions.getState().some((deletion) => deletion.entryId === entryId)) return;

  const timer = setTimeout(() => {
    deletions.setState((all) => all.filter((deletion) => deletion.timer !== timer), true);
    finishDeletions(session, entryId);
  }, UNDO_MS);
  deletions.setState((all) => [...all, { entryId, timer }], true);
}

/** An Undo that fails stays on offer, with no time limit. */
export async function undoDeletions(session: Session): Promise<void> {
  const deletions = undoableDeletions(session);
  const undone = deletions.getState();
  deletions.setState([], true);
  for (const { timer } of undone) clearTimeout(timer);
  const ids = undone.map(({ entryId }) => entryId);
  try {
    await session.db.write((writer) => setHidden(writer, ids, false));
  } catch (error) {
    deletions.setState((since) => [...undone, ...since], true);
    throw error;
  }
}
