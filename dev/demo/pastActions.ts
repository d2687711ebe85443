import { candidateActions } from '@pado/core/actions/candidateActions';
import { actionsToShow, rankActions } from '@pado/core/actions/rankActions';
import type { Entry } from '@pado/core/model/entry';
import type { Recommendation } from '@pado/core/model/recommendation';
import { pairs } from 'd3-array';
import { randomLcg } from 'd3-random';
import { suggest } from '../../frontend/src/services/coach/recommend';

/** The cards that these check-ins were offered. The walks were mostly taken before a good one. */
export function pastActions(entries: Entry[]): Recommendation[] {
  const random = randomLcg(0.7);
  return pairs(entries).flatMap(([entry, next]) =>
    actionsToShow(rankActions(candidateActions(entry, 'free'), {})).map((action, rank) => {
      const chance = action === 'walk' && next.pleasure > 0.2 ? 0.85 : 0.15;
      return { ...suggest(entry, action, rank), status: random() < chance ? 'done' : 'shown' };
    }),
  );
}
