// SEED
import type { FlowProps } from './Flow';

export function useCheckInRequests(): Pick<FlowProps, 'ref' | 'initialState' | 'onReady'> {
  return {};
}
