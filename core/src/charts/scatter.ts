import { mean, rollups, sort } from 'd3-array';
import type { Entry } from '../model/entry';
import type { SituationKey } from '../model/situation';
import { suggestLabel } from '../mood/feelings';

/** In reading order, as they lie on the pad. */
export const QUADRANTS = ['anxious', 'exuberant', 'bored', 'relaxed'] as const;
export type Quadrant = (typeof QUADRANTS)[number];
/** The centre is too close to neutral to belong to a quadrant. */
export type Region = Quadrant | 'centre';

const MIN_ENTRIES = 5;
/** Check-ins closer than one of these steps would hide each other, so they share a dot. */
const STEPS_PER_UNIT = 25;

export type PlottedEntry = Entry & { arousal: number };

/** Check-ins at their mean position. */
export interface Dot {
  pleasure: number;
  arousal: number;
  entries: PlottedEntry[];
}

export interface Scatter {
  /** Every check-in that has both axes. */
  whole: Dot;
  /** Largest first, so that none is drawn over a smaller one. */
  dots: Dot[];
  regions: Record<Region, PlottedEntry[]>;
  shape: Region | 'pleasant' | 'unpleasant' | 'spread' | 'tooFew';
}

const isPlotted = (entry: Entry): entry is PlottedEntry => entry.arousal !== null;

function dotOf(entries: PlottedEntry[]): Dot {
  return {
    pleasure: mean(entries, ({ pleasure }) => pleasure) ?? 0,
    arousal: mean(entries, ({ arousal }) => arousal) ?? 0,
    entries,
  };
}

/** "Mostly" is said of a region with over half, or else of a side with two thirds. */
function shapeOf(regions: Scatter['regions'], total: number): Scatter['shape'] {
  if (total < MIN_ENTRIES) return 'tooFew';
  const count = (region: Region) => regions[region].length;
  const leader = [...QUADRANTS, 'centre' as const].find((region) => 2 * count(region) > total);
  if (leader) return leader;
  if (3 * (count('exuberant') + count('relaxed')) >= 2 * total) return 'pleasant';
  return 3 * (count('anxious') + count('bored')) >= 2 * total ? 'unpleasant' : 'spread';
}

export function scatterOf(entries: readonly Entry[]): Scatter {
  const plotted = entries.filter(isPlotted);
  const regions: Scatter['regions'] = {
    anxious: [],
    exuberant: [],
    bored: [],
    relaxed: [],
    centre: [],
  };
  for (const entry of plotted) {
    // Without Dominance, the only labels on offer are the four quadrants'.
    const label = suggestLabel({ pleasure: entry.pleasure, arousal: entry.arousal, dominance: 0 });
    regions[(label as Quadrant | null) ?? 'centre'].push(entry);
  }
  const step = (value: number) => Math.round(value * STEPS_PER_UNIT);
  const dots = rollups(plotted, dotOf, (entry) => `${step(entry.pleasure)} ${step(entry.arousal)}`)
    .map(([, dot]) => dot)
    .sort((a, b) => b.entries.length - a.entries.length);
  return { whole: dotOf(plotted), dots, regions, shape: shapeOf(regions, plotted.length) };
}

/** The situations that a scatter of these entries can be narrowed to, commonest first. */
export function plottedSituations(entries: readonly Entry[]): SituationKey[] {
  const keys = entries.filter(isPlotted).flatMap(({ situations }) => situations);
  const counts = rollups(
    keys,
    (same) => same.length,
    (key) => key,
  );
  return sort(counts, ([, count]) => -count).map(([key]) => key);
}
