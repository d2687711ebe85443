import { keepProfileFresh } from './account/profile';
import { followAccountAppearance } from './account/settings';
import { followStore } from './billing/followStore';
import { keepInsightWorded } from './coach/wordDailyInsight';
import { finishDeletions } from './entries/deleteEntry';
import { keepHealthFresh } from './health/refreshHealth';
import { keepPromptsScheduled } from './prompts/schedulePrompts';
import type { Session } from './session/Session';
import { keepInSync } from './sync/syncNow';
import { removeTemporaryFiles } from './transfer/shareFile';

/** Each task starts with the session and stops itself through `session.onEnd`. */
export function startBackgroundWork(session: Session): void {
  followAccountAppearance(session);
  finishDeletions(session);
  keepProfileFresh(session);
  followStore(session);
  removeTemporaryFiles(session);
  keepPromptsScheduled(session);
  keepHealthFresh(session);
  keepInSync(session);
  keepInsightWorded(session);
}
