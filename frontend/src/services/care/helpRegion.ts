import type { HelpRegion } from '@pado/core/care/helpLines';
import { defineLocalValue } from '../../database/localValue';
import type { Session } from '../session/Session';

/** Null follows the phone's region. */
export const chosenHelpRegion = defineLocalValue<HelpRegion | null>('helpRegion', null);

export function chooseHelpRegion({ db }: Session, region: HelpRegion): Promise<void> {
  return db.write((writer) => chosenHelpRegion.write(writer, region));
}
