// SEED
import type { SectionProps } from './controls';

export function AiSection(_props: SectionProps): null {
  return null;
}
