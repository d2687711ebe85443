import type { Trigger } from '@pado/core/analysis/trigger';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/Section';
import { useT } from '../../i18n/useT';
import { reachOf } from './EffectBar';
import { TriggerCard } from './TriggerCard';

const SECTIONS = ['lifts', 'weighs', 'early', 'overlaps'] as const;
type SectionName = (typeof SECTIONS)[number];

/** Unproven cards beyond these wait behind a button, so that they never crowd out the strong. */
const UNPROVEN_AT_FIRST = 3;

function sectionOf({ grade, effect }: Trigger): SectionName {
  if (grade !== 'strong') return grade;
  return effect > 0 ? 'lifts' : 'weighs';
}

interface TriggerGroupProps {
  name: SectionName;
  triggers: Trigger[];
  reach: number;
}

function TriggerGroup({ name, triggers, reach }: TriggerGroupProps): ReactElement | null {
  const t = useT('triggers');
  const [showsAll, setShowsAll] = useState(false);
  if (triggers.length === 0) return null;
  const shown = triggers.filter(
    ({ grade }, position) => showsAll || grade === 'strong' || position < UNPROVEN_AT_FIRST,
  );
  const more = triggers.length - shown.length;
  return (
    <>
      <SectionLabel>{t(`section.${name}`)}</SectionLabel>
      {shown.map((trigger) => (
        <TriggerCard key={trigger.id} trigger={trigger} reach={reach} />
      ))}
      {more > 0 && (
        <Button
          compact
          look="soft"
          label={t('showMore', { more })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

export function TriggerList({ triggers }: { triggers: Trigger[] }): ReactElement {
  const t = useT('triggers');
  const reach = reachOf(triggers);
  return (
    <>
      {triggers.every(({ grade }) => grade !== 'strong') && <Notice text={t('noneStrong')} />}
      {SECTIONS.map((name) => (
        <TriggerGroup
          key={name}
          name={name}
          triggers={triggers.filter((trigger) => sectionOf(trigger) === name)}
          reach={reach}
        />
      ))}
    </>
  );
}
