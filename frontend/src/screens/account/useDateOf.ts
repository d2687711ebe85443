import { useFormat } from '../../i18n/useT';
import { dateAt } from '../../services/time';
import { useDevice } from '../../store/useApp';

export function useDateOf(instant: number): string {
  const { clock } = useDevice();
  return useFormat().date(dateAt(clock, instant), 'dayWithYear');
}
