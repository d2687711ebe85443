import { saveSettings } from '../account/settings';
import type { Session } from '../session/Session';

/** Notes are always a choice of their own: turning AI back on never shares them again by itself. */
export function setAiConsent(session: Session, aiConsent: boolean): Promise<void> {
  return saveSettings(session, { aiConsent, notesConsent: false });
}
