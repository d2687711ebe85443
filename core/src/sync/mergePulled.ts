import { dequal } from 'dequal';
import type { KnownRow } from './syncRow';
import { compareVersions, hasSeen, havingSeen } from './version';

/** A phone's copy of a row. */
export interface LocalCopy {
  row: KnownRow;
  /** True until a pull returns this version or a later one. */
  unsent: boolean;
  /** Versions of an entry that lost to one written without knowing of them, for the user to judge. */
  rivals: KnownRow[];
}

/** A phone's whole merge: its copy after a pull has returned `pulled`. Both rows are opened. */
export function mergePulled(local: LocalCopy | undefined, pulled: KnownRow): LocalCopy {
  if (!local) return { row: pulled, unsent: false, rivals: [] };
  const order = compareVersions(pulled, local.row);
  if (order === 0) return { ...local, unsent: false };
  if (order > 0) {
    return { row: pulled, unsent: false, rivals: rivalsAfter(pulled, local.row, local.rivals) };
  }
  // This phone now answers for the loser, so the others need not raise the same conflict.
  const row = havingSeen(local.row, pulled);
  return { row, unsent: true, rivals: rivalsAfter(local.row, pulled, local.rivals) };
}

function rivalsAfter(winner: KnownRow, loser: KnownRow, rivals: KnownRow[]): KnownRow[] {
  if (winner.kind !== 'entry' || winner.deleted) return [];
  if (hasSeen(winner, loser) || saysTheSame(winner, loser)) return rivals;
  return [...rivals.filter((rival) => !saysTheSame(rival, loser)), loser];
}

function saysTheSame(a: KnownRow, b: KnownRow): boolean {
  return dequal(filledFields(a), filledFields(b)) && dequal(a.sealed, b.sealed);
}

function filledFields({ fields }: KnownRow): Record<string, unknown> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}
