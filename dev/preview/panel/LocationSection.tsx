// SEED
import type { SectionProps } from './controls';

export function LocationSection(_props: SectionProps): null {
  return null;
}
