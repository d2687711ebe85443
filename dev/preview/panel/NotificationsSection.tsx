// SEED
import type { SectionProps } from './controls';

export function NotificationsSection(_props: SectionProps): null {
  return null;
}
