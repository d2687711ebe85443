import { actionsToShow } from '@pado/core/actions/rankActions';
import type { chooseActions, TriggerFacts, wordInsight, writeReport } from '@pado/core/api/ai';
import type { RequestOf } from '@pado/core/api/contract';
import type { TaskName } from '../../../backend/src/services/ai/prompts/Prompts';
import { english } from './english';
import { korean } from './korean';
import { paragraph } from './Phrasebook';

export interface ModelRequest {
  model: string;
  store: boolean;
  instructions: string;
  input: { role: string; content: string }[];
  text: { format: { name: TaskName; strict: boolean } };
}

type Facts = Pick<RequestOf<typeof wordInsight>, 'observation'> &
  Pick<RequestOf<typeof writeReport>, 'period'> &
  RequestOf<typeof chooseActions> & { triggers: (TriggerFacts & { id: string })[] };

/** Wording that fits the request's facts, in the language of its instructions. */
export function cannedReply({ instructions, input, text }: ModelRequest): object {
  const say = /[가-힣]/.test(instructions) ? korean : english;
  const facts = JSON.parse(input[0]?.content ?? '{}') as Facts;
  const sentences = () =>
    facts.triggers.map(({ id, ...rest }) => ({ id, text: say.trigger(rest) }));

  switch (text.format.name) {
    case 'insight':
      return { text: say.observation(facts.observation), triggers: sentences() };
    case 'triggers':
      return { triggers: sentences() };
    case 'report':
      return say.report(facts.period);
    case 'recommend': {
      const chosen = actionsToShow(facts.candidates.map(({ action }) => action));
      return {
        actions: chosen.map((action, rank) => ({
          action,
          reason: paragraph(rank === 0 && say.moment(facts.moment), say.offer(action)),
        })),
      };
    }
  }
}
