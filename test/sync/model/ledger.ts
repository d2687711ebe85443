import assert from 'node:assert/strict';
import { compareVersions } from '@pado/core/sync/version';

/**
 * The model: every write the user made to an entry, and which writes they were looking at then.
 * It knows nothing of cursors or lineage. Each live write is known by a pleasure value of its own.
 */
export function createLedger() {
  const writes = [];
  const byMark = (mark) => writes.find((write) => write.mark === mark);

  function checkEntry(id, standing, rivals) {
    const all = writes.filter((write) => write.id === id);
    const latest = all.filter((write) => !all.some(({ parents }) => parents.includes(write)));
    const winner = standing ? byMark(standing.pleasure) : latest.find((write) => write.deleted);

    assert.ok(winner, 'An entry vanished that nobody deleted');
    assert.ok(latest.includes(winner), 'A version came back after it was edited or deleted');
    if (standing) assert.equal(standing.note, winner.note, 'A note was lost or mixed up');

    if (all.every((write) => !write.wasAhead)) {
      const last = all.reduce((a, b) => (compareVersions(a, b) > 0 ? a : b));
      assert.equal(standing?.pleasure, last.mark, 'The later version does not stand');
    }
    if (all.every((write) => !write.deleted)) {
      for (const loser of latest.filter((write) => write !== winner && !write.isDismissed)) {
        const kept = rivals.find((rival) => rival?.pleasure === loser.mark);
        assert.ok(kept, 'An edit was lost without a conflict');
        assert.equal(kept.note, loser.note, 'A conflict lost its note');
      }
    }
    const hasForked = all.some((a) => all.filter((b) => b.parents.includes(a)).length > 1);
    assert.ok(hasForked || rivals.length === 0, 'A conflict was raised where there was none');
  }

  return {
    nextMark: () => (writes.length + 1) / 1024,

    /** A write that names no note keeps the note of the first write it was made on. */
    record({ madeOn, ...write }) {
      const parents = madeOn.map(byMark);
      writes.push({ note: parents[0]?.note, ...write, parents });
    },

    dismiss(mark) {
      byMark(mark).isDismissed = true;
    },

    check(entries, rivalsOf) {
      const ids = new Set(writes.map(({ id }) => id));
      assert.ok(
        entries.every(({ id }) => ids.has(id)),
        'An entry appeared from nowhere',
      );
      for (const id of ids) {
        checkEntry(
          id,
          entries.find((entry) => entry.id === id),
          rivalsOf.get(id) ?? [],
        );
      }
    },
  };
}
