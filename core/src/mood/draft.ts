import { TYPED_NOTE_LIMIT, type Entry } from '../model/entry';
import type { SituationKey } from '../model/situation';
import { countCharacters, tidyText } from '../text/typedText';
import { localDateAt, type LocalMoment } from '../time/localTime';
import { suggestLabel, type Feeling, type Mood, type Octant } from './feelings';

export const AXES = ['pleasure', 'arousal', 'dominance'] as const;
export type Axis = keyof Mood;

/** A mood being set. Pleasure is null until the pad has been touched. */
export type MoodInput = Record<Axis, number | null>;

/** What the editor holds, for a new check-in or an old one. */
export interface Draft extends MoodInput {
  id: string;
  label: Feeling | null;
  /** The user picked or cleared the label, so it is no longer a suggestion. */
  isLabelChosen: boolean;
  situations: SituationKey[];
  note: string;
  /** Null means the moment of saving. */
  moment: LocalMoment | null;
}

export type EditedFields = Omit<Entry, 'id' | 'source' | 'lat' | 'lng' | 'accuracy' | 'placeName'>;

export function emptyDraft(id: string): Draft {
  const mood = { pleasure: null, arousal: 0, dominance: 0 };
  return { id, ...mood, label: null, isLabelChosen: false, situations: [], note: '', moment: null };
}

export function suggestionFor({ pleasure, arousal, dominance }: MoodInput): Octant | null {
  'worklet';
  return pleasure === null ? null : suggestLabel({ pleasure, arousal, dominance: dominance ?? 0 });
}

export function draftOf(entry: Entry): Draft {
  const { id, pleasure, arousal, dominance, label, situations, createdAt, utcOffset } = entry;
  return {
    id,
    pleasure,
    arousal,
    dominance,
    label,
    isLabelChosen: label !== suggestionFor(entry),
    situations,
    note: entry.note ?? '',
    moment: { createdAt, utcOffset },
  };
}

/** A chosen label survives small moves, but not one that turns a pleasant mood unpleasant. */
export function withMood(draft: Draft, mood: MoodInput): Draft {
  const hasTurned = draft.pleasure !== null && draft.pleasure < 0 !== (mood.pleasure ?? 0) < 0;
  if (draft.isLabelChosen && !hasTurned) return { ...draft, ...mood };
  return { ...draft, ...mood, label: suggestionFor(mood), isLabelChosen: false };
}

/** A longer note from another app may be edited, as long as it does not grow. */
export function noteLimitFor(storedNote: string): number {
  return Math.max(TYPED_NOTE_LIMIT, countCharacters(storedNote));
}

export function fieldsOf(draft: Draft, now: LocalMoment): EditedFields {
  const { pleasure, arousal, dominance, label, situations } = draft;
  if (pleasure === null) throw new Error('An entry needs a mood.');
  const { createdAt, utcOffset } = draft.moment ?? now;
  return {
    pleasure,
    arousal,
    dominance,
    label,
    situations,
    note: tidyText(draft.note) || null,
    createdAt,
    utcOffset,
    localDate: localDateAt(createdAt, utcOffset),
  };
}

/** The fields in which `after` differs. */
export function changesBetween<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
