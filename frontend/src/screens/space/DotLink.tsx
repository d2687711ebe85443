import type { Dot } from '@pado/core/charts/scatter';
import type { ReactElement } from 'react';
import { useT } from '../../i18n/useT';
import { EntriesLink } from '../insights/EntriesLink';
import { useDotWords } from './useDotWords';

export function DotLink({ dot }: { dot: Dot }): ReactElement {
  const label = useT('space')('seeDot', { count: dot.entries.length });
  const { name, position } = useDotWords(dot);
  return (
    <EntriesLink
      label={label}
      detail={position}
      title={name}
      of={dot.entries.map(({ id }) => id)}
    />
  );
}
