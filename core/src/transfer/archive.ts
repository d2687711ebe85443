import type { Entry } from '../model/entry';
import type { HealthDay } from '../model/health';
import type { NamedPlace } from '../model/place';
import type { OwnSituation } from '../model/situation';
import type { SkippedRow } from './problems';

export const EXPORT_FORMAT = 'pado-export';
/** Raised only for a change that older apps would misread. New fields and lists keep it. */
export const EXPORT_VERSION = 1;

export interface ArchivedEntry extends Entry {
  updatedAt: number;
}

export interface NamedSituation extends OwnSituation {
  name: string;
}

/** Everything of the user's that leaves in a file, or arrives in one. */
export interface Archive<Row = ArchivedEntry> {
  entries: Row[];
  healthDays: HealthDay[];
  situations: NamedSituation[];
  places: NamedPlace[];
}

/** What a reader made of a file. */
export interface Reading<Row = ArchivedEntry> extends Archive<Row> {
  skipped: SkippedRow[];
}

/** An entry from an app that names its moods. It has no Pleasure until that name is rated. */
export interface UnratedEntry extends Omit<ArchivedEntry, 'pleasure'> {
  mood: string;
}
