import type { Locale } from '@pado/core/model/settings';
import OpenAI from 'openai';
import { zodTextFormat } from 'openai/helpers/zod';
import type { z } from 'zod';
import type { Config } from '../../config';
import { AiFailure } from './AiFailure';
import { en } from './prompts/en';
import { ko } from './prompts/ko';
import type { TaskName } from './prompts/Prompts';

/** Under the app's 15 seconds, so that a slow call is refunded before the app gives up on it. */
const TIMEOUT_MS = 12_000;
/** Reasoning counts towards this too. */
const MAX_OUTPUT_TOKENS = 4000;
const PROMPTS = { en, ko };

export interface Question<Answer> {
  task: TaskName;
  locale: Locale;
  facts: object;
  notes?: string[];
  answer: z.ZodType<Answer>;
}

/** The one way to the language model. It rejects only with an `AiFailure`. */
export type AiGateway = <Answer>(question: Question<Answer>) => Promise<Answer>;

export type AiConfig = Pick<Config, 'OPENAI_API_KEY' | 'OPENAI_MODEL' | 'OPENAI_REASONING_EFFORT'>;

function failureOf(error: unknown): AiFailure {
  if (!(error instanceof OpenAI.APIError)) return new AiFailure('malformed');
  return new AiFailure(error.status ? `http_${Number(error.status)}` : 'unreachable');
}

export function createAiGateway(
  { OPENAI_API_KEY: apiKey, OPENAI_MODEL: model, OPENAI_REASONING_EFFORT: effort }: AiConfig,
  { baseURL, timeoutMs = TIMEOUT_MS }: { baseURL?: string; timeoutMs?: number } = {},
): AiGateway {
  const client = new OpenAI({ apiKey, baseURL, maxRetries: 0, logLevel: 'off' });

  return async ({ task, locale, facts, notes = [], answer }) => {
    const messages = notes.length > 0 ? [facts, { notes }] : [facts];
    // The client's own timeout stops at the headers; a signal also covers a stalled body.
    const signal = AbortSignal.timeout(timeoutMs);
    const { output_parsed: reply } = await client.responses
      .parse(
        {
          model,
          reasoning: { effort },
          store: false,
          max_output_tokens: MAX_OUTPUT_TOKENS,
          instructions: `${PROMPTS[locale].voice}\n\n${PROMPTS[locale][task]}`,
          input: messages.map((data) => ({ role: 'user', content: JSON.stringify(data) })),
          text: { format: zodTextFormat(answer, task) },
        },
        { signal },
      )
      .catch((error: unknown) => {
        throw signal.aborted ? new AiFailure('timeout') : failureOf(error);
      });
    if (reply === null) throw new AiFailure('refused_or_cut_short');
    return reply;
  };
}
