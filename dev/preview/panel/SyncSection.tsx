import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { freeUser, premiumUser } from '../../demo/testLogins';
import type { SyncFaultState } from '../../server/syncFaults';
import { devApi } from '../devApi';
import { Choice, Section, type SectionProps } from './controls';
import { usePolled } from './usePolled';

export function SyncSection({ phone }: SectionProps): ReactElement {
  const codes = {
    'Premium’s recovery code': premiumUser().recoveryCode,
    'Free’s recovery code': freeUser().recoveryCode,
    'On the phone’s clipboard': useStore(phone.clipboard.text),
  };
  return (
    <Section title="Sync">
      <Choice
        label="Server"
        options={{ Working: 'working', Slow: 'slow', Failing: 'failing' }}
        value={usePolled<SyncFaultState>('/sync')?.mode}
        onChange={(mode) => void devApi.post('/sync', { mode })}
      />
      {Object.entries(codes).map(
        ([name, code]) =>
          code && (
            <div key={name} className="lines">
              <small>{name}</small>
              <small style={{ userSelect: 'all' }}>{code}</small>
            </div>
          ),
      )}
    </Section>
  );
}
