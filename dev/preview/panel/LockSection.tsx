// SEED
import type { SectionProps } from './controls';

export function LockSection(_props: SectionProps): null {
  return null;
}
