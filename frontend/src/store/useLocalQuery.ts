import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type QueryMeta,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Topic } from '../database/Database';
import type { LocalValue } from '../database/localValue';
import type { Session } from '../services/session/Session';
import { useSession } from './useSession';

interface LocalQuery<Data> {
  key: QueryKey;
  /** The writes that change its answer. */
  topics: readonly Topic[];
  read: (session: Session) => Promise<Data>;
  /** Shows the last key's data while the next loads. */
  keepsPrevious?: boolean;
}

/** Keeps a query fresh by writes alone. A covered screen reads nothing until it is shown again. */
export function useLiveOn(topics: readonly Topic[]): {
  meta: QueryMeta;
  staleTime: number;
  subscribed: boolean;
} {
  return { meta: { topics }, staleTime: Infinity, subscribed: useIsFocused() };
}

/** Live data from this phone. */
export function useLocalQuery<Data>({
  key,
  topics,
  read,
  keepsPrevious,
}: LocalQuery<Data>): UseQueryResult<Data> {
  const session = useSession();
  return useQuery({
    queryKey: key,
    queryFn: () => read(session),
    ...useLiveOn(topics),
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
}

export function useLocalValue<Value>({ topic, read }: LocalValue<Value>): UseQueryResult<Value> {
  return useLocalQuery({ key: [topic], topics: [topic], read: ({ db }) => db.read(read) });
}
