import { findTriggers } from '@pado/core/analysis/findTriggers';
import type { Factor, Trigger } from '@pado/core/analysis/trigger';
import type { Entry } from '@pado/core/model/entry';
import type { NamedPlace, PlaceCategory } from '@pado/core/model/place';
import type { OwnSituation } from '@pado/core/model/situation';
import { toneOf, type PleasureTone } from '@pado/core/mood/feelings';
import { clusterPlaces } from '@pado/core/places/clusterPlaces';
import { periodStatistics, type PeriodStatistics } from '@pado/core/statistics/periodStatistics';
import { lastDays, type DateRange, type LocalDate } from '@pado/core/time/localTime';
import { groups, mean } from 'd3-array';
import { readRows } from '../../database/content';
import { readEntries } from '../../database/entries';
import { readHealthDays } from '../../database/healthDays';
import type { Session } from '../session/Session';
import { today } from '../time';

/** A life changes, so patterns are looked for in a long period's last year only. */
const LONGEST_TRIGGER_DAYS = 366;

export interface ReportOptions {
  range: DateRange;
  withNotes: boolean;
  withPlaces: boolean;
}

interface PlaceMood {
  category: PlaceCategory;
  count: number;
  mean: number;
}

/** All that the report may show. What the user left out is not here, so it cannot be drawn. */
export interface Report {
  range: DateRange;
  madeOn: LocalDate;
  statistics: PeriodStatistics;
  /** Of all check-ins, from 0 to 1. The rest were so-so. */
  shares: { pleasant: number; unpleasant: number };
  situations: OwnSituation[];
  triggers: Trigger[];
  triggerRange: DateRange;
  places: PlaceMood[];
  /** Newest first. */
  notes: Entry[];
}

export async function gatherReport(session: Session, options: ReportOptions): Promise<Report> {
  const { range, withNotes, withPlaces } = options;
  const { entries, health, named } = await session.db.read(async (sql) => ({
    entries: await readEntries(sql, range),
    health: await readHealthDays(sql, range),
    named: await readRows(sql, 'place'),
  }));
  const lastYear = lastDays(LONGEST_TRIGGER_DAYS, entries.at(-1)?.localDate ?? range.end);
  const triggerRange = lastYear.start > range.start ? lastYear : range;
  const recent = entries.filter(({ localDate }) => localDate >= triggerRange.start);
  const triggers = findTriggers(recent, named);
  const shareOf = (tone: PleasureTone): number =>
    entries.filter((entry) => toneOf(entry) === tone).length / entries.length;
  return {
    range,
    madeOn: today(session.device.clock),
    statistics: periodStatistics(entries, health),
    shares: { pleasant: shareOf('high'), unpleasant: shareOf('low') },
    situations: session.situations.getState(),
    triggers: withPlaces ? triggers : withoutPlaces(triggers),
    triggerRange,
    places: withPlaces ? byKindOfPlace(entries, named) : [],
    notes: withNotes ? entries.filter(({ note }) => note?.trim()).reverse() : [],
  };
}

function byKindOfPlace(entries: Entry[], named: NamedPlace[]): PlaceMood[] {
  const kinds = groups(clusterPlaces(entries, named), (place) => place.category);
  return kinds.map(([category, places]) => {
    const visits = places.flatMap((place) => place.entries);
    return { category, count: visits.length, mean: mean(visits, ({ pleasure }) => pleasure) ?? 0 };
  });
}

function withoutPlaces(triggers: Trigger[]): Trigger[] {
  const isShown = (factor: Factor): boolean => factor.kind !== 'place';
  return triggers.filter(isShown).map((trigger) => ({
    ...trigger,
    overlaps: trigger.overlaps.filter(({ factor }) => isShown(factor)),
  }));
}
