// SEED
import type { SectionProps } from './controls';

export function HealthSection(_props: SectionProps): null {
  return null;
}
