import type { Change } from '@pado/core/charts/change';
import { toneOf } from '@pado/core/mood/feelings';
import { useT } from '../../i18n/useT';

/** How Pleasure compares with `before`. With too little to compare, where its mean lies. */
export function useChangeSentence(pleasure: number, change: Change | null, before: string): string {
  const t = useT('insights');
  return change && change.verdict !== 'untested'
    ? t(`change.${change.verdict}`, { before })
    : t(`level.${toneOf({ pleasure })}`);
}
