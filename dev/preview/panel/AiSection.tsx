import type { ReactElement } from 'react';
import type { AiMode } from '../../../test/fakes/openAi/modes';
import type { AiStatus } from '../../server/ai';
import { devApi } from '../devApi';
import { Choice, Section } from './controls';
import { usePolled } from './usePolled';

function StandIn({ mode, received }: AiStatus): ReactElement {
  const latest = received.at(-1);
  return (
    <>
      <Choice<AiMode>
        label="Stand-in"
        options={{
          Working: 'working',
          Slow: 'slow',
          Failing: 'failing',
          'HTTP 429': 'rateLimited',
        }}
        value={mode}
        onChange={(next) => void devApi.post('/ai', { mode: next })}
      />
      <small>Its wording is canned. Set OPENAI_API_KEY to use OpenAI itself.</small>
      {latest && (
        <details>
          <summary>
            Requests: {received.length}. The latest: {latest.text.format.name}
          </summary>
          <small>
            {latest.input.map(({ content }) => content.replaceAll(',"', ', "')).join(' ')}
          </small>
        </details>
      )}
    </>
  );
}

export function AiSection(): ReactElement {
  const status = usePolled<AiStatus>('/ai');
  return (
    <Section title="AI">
      {status?.realModel ? (
        <small>OpenAI itself answers, with {status.realModel}.</small>
      ) : (
        status && <StandIn {...status} />
      )}
    </Section>
  );
}
