// SEED
import type { SectionProps } from './controls';

export function StoreSection(_props: SectionProps): null {
  return null;
}
