import type { Asker } from '@pado/core/api/ai';
import type { Tier } from '@pado/core/model/profile';
import { localDateAt } from '@pado/core/time/localTime';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { User } from '../auth/sessions.service';
import { spendLimit } from '../limits/limits.service';
import { readSettings } from '../sync/readSettings';
import { AiFailure } from './AiFailure';
import type { AiGateway } from './gateway';
import { refundCall, reserveCall } from './quota';

/** For each tier that may use a route, the day's count of calls at which the route closes. */
type Allowance = Partial<Record<Tier, number>>;

type Handler<Input, Result> = (
  dependencies: Dependencies,
  call: { input: Input; user: User },
) => Promise<Result>;

/** Lets a task reach the model only with consent and quota. A call that fails costs nothing. */
export function metered<Input extends Asker & { notes?: string[] }, Result>(
  task: (ask: AiGateway, input: Input) => Promise<Result>,
  allowance: Allowance,
): Handler<Input, Result> {
  return async (dependencies, { input, user }) => {
    const { db, ai, logger, now } = dependencies;
    const limit = allowance[user.tier];
    if (!limit) throw new ApiError('premium_required', 'This is part of Pado Premium.');

    const { aiConsent, notesConsent } = await readSettings(dependencies, user.id);
    if (!aiConsent) throw new ApiError('consent_required', 'AI is off for this account.');
    if (input.notes?.length && !notesConsent) {
      throw new ApiError('consent_required', 'This account does not share notes with the AI.');
    }

    const day = { userId: user.id, localDate: localDateAt(now(), input.utcOffset) };
    if (!(await reserveCall(db, day, limit))) {
      throw new ApiError('quota_exhausted', "Today's AI calls are used up.");
    }

    try {
      await spendLimit(dependencies, 'aiAttemptsPerUser', user.id);
      return await task(ai, input);
    } catch (error) {
      await refundCall(db, day);
      if (!(error instanceof AiFailure)) throw error;
      logger.warn({ reason: error.reason }, 'The AI gave no usable reply');
      throw new ApiError('ai_unavailable', 'The AI gave no usable reply.');
    }
  };
}
