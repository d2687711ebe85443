import { scoreActions, type ActionScores } from '@pado/core/actions/rankActions';
import { TRACK_RECORD_DAYS, type ActionRecord } from '@pado/core/actions/whatHelps';
import { lastDays } from '@pado/core/time/localTime';
import { defineLocalValue } from '../../database/localValue';
import { readTrackRecords } from '../../database/recommendations';
import type { Session } from '../session/Session';
import { today } from '../time';

/** Worked out ahead of time, so that offering actions reads no history. */
export const learntScores = defineLocalValue<ActionScores>('actionScores', {});

export function currentTrackRecords({ db, device }: Session): Promise<ActionRecord[]> {
  return db.read((sql) => readTrackRecords(sql, lastDays(TRACK_RECORD_DAYS, today(device.clock))));
}

export async function learnFromTrackRecords(session: Session): Promise<ActionRecord[]> {
  const records = await currentTrackRecords(session);
  await session.db.write((writer) => learntScores.write(writer, scoreActions(records)));
  return records;
}
