import { MIN_ENTRIES_FOR_PATTERNS } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { RewordTriggers } from '../coach/RewordTriggers';
import { WhatHelpsCard } from '../coach/WhatHelpsCard';
import { MethodNote } from './MethodNote';
import { NothingFound } from './NothingFound';
import { TriggerList } from './TriggerList';
import { useAnalysis } from './useAnalysis';

export function TriggersSegment(): ReactElement {
  return (
    <Loaded query={useAnalysis()}>
      {({ entries, triggers }) => (
        <>
          {triggers.length > 0 ? (
            <TriggerList triggers={triggers} />
          ) : (
            <NothingFound entries={entries} />
          )}
          <RewordTriggers triggers={triggers} />
          <WhatHelpsCard />
          {entries.length >= MIN_ENTRIES_FOR_PATTERNS && <MethodNote entryCount={entries.length} />}
        </>
      )}
    </Loaded>
  );
}
