import { useQuery } from '@tanstack/react-query';
import { devApi } from '../devApi';

/** The state of one of the server's stand-ins, read every second. */
export function usePolled<State>(path: string): State | undefined {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await devApi.get<State>(path)).data,
    refetchInterval: 1000,
  }).data;
}
