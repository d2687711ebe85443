import type { Trigger } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { useEntriesById } from '../../store/useEntriesById';
import { useRouter } from '../routes';
import { EntryRow } from '../shared/EntryRow';
import { useTriggerWords } from './useTriggerWords';

const LATEST = 4;

export function EntriesBehind({ trigger }: { trigger: Trigger }): ReactElement {
  const t = useT('triggers');
  const title = useTriggerWords().name(trigger);
  const router = useRouter();
  const latest = useEntriesById(trigger.entryIds.slice(-LATEST), { keepsPrevious: true });

  return (
    <Section label={t('detail.entries')}>
      <Card>
        <Column>
          <Loaded query={latest}>
            {(entries) =>
              entries.map((entry) => <EntryRow key={entry.id} entry={entry} showsDate />)
            }
          </Loaded>
        </Column>
        {trigger.n > LATEST && (
          <Button
            compact
            look="soft"
            label={t('detail.allEntries', { n: trigger.n })}
            onPress={() => router.navigate('EntryList', { title, of: trigger.entryIds })}
          />
        )}
      </Card>
    </Section>
  );
}
