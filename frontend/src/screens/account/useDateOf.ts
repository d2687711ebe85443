import { localDateAt } from '@pado/core/time/localTime';
import { useFormat } from '../../i18n/useT';
import { useDevice } from '../../store/useApp';

export function useDateOf(instant: number): string {
  const { clock } = useDevice();
  return useFormat().date(localDateAt(instant, clock.utcOffsetAt(instant)), 'dayWithYear');
}
