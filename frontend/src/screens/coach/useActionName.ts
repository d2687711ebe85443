import { ACTIONS, type ActionKey } from '@pado/core/actions/catalogue';
import { useT } from '../../i18n/useT';

/** "Stretching, 5 min". */
export function useActionName(action: ActionKey): string {
  const title = useT('actions')(`${action}.title`);
  return useT('recommendation')('action', { title, minutes: ACTIONS[action].minutes });
}
