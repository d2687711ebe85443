import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Loading } from './Loading';

interface LoadedProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data. A failed read is an error with a retry, never an empty screen. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  return query.data === undefined ? <Loading /> : children(query.data);
}
