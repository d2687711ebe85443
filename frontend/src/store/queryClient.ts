import { QueryClient } from '@tanstack/react-query';
import type { Topic } from '../database/Database';
import type { Session } from '../services/session/Session';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

/** A query that names topics is read again whenever a write touches one of them. */
export function createQueryClient(session: Session | null): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

  session?.db.onChange('anything', (touched) => {
    for (const query of client.getQueryCache().getAll()) {
      if (!query.meta?.topics.some((topic) => touched.has(topic))) continue;
      const filter = { queryKey: query.queryKey, exact: true };
      // A read in flight began before this write, so its answer must not count as fresh.
      void client.cancelQueries(filter).then(() => client.invalidateQueries(filter));
    }
  });
  return client;
}
