import type { Trigger } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/ListGroup';
import { Loaded } from '../../components/Loaded';
import { Column } from '../../components/Stack';
import { listEntriesById } from '../../database/entries';
import { useT } from '../../i18n/useT';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useRouter } from '../routes';
import { EntryRow } from '../shared/EntryRow';
import { useTriggerWords } from './useTriggerWords';

const LATEST = 4;

export function EntriesBehind({ trigger }: { trigger: Trigger }): ReactElement {
  const t = useT('triggers');
  const title = useTriggerWords().name(trigger);
  const router = useRouter();
  const latestIds = trigger.entryIds.slice(-LATEST);
  const latest = useLocalQuery({
    key: ['entriesBehindTrigger', latestIds],
    topics: ['entry', 'versions'],
    read: ({ db }) => db.read((sql) => listEntriesById(sql, latestIds)),
    keepsPrevious: true,
  });

  return (
    <Column gap="sm">
      <SectionLabel>{t('detail.entries')}</SectionLabel>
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
    </Column>
  );
}
