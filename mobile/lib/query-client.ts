import { DAY_MS } from '@chicken-mutton/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { isTransient } from '@/lib/api/errors';
import { backoffMs } from '@/lib/backoff';
import { plainStorage } from '@/lib/storage/plain';
import { useAccount } from '@/store/session';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Only queries that ask for it are kept on the device. */
      persist?: boolean;
      /** The same for everybody, so it stays when a guest signs in. */
      public?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a query fails and shows its error state, where the default would leave it loading for ever.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && isTransient(error),
      retryDelay: backoffMs,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Stores each query's last good data. A refetch that failed since is no reason to lose it, or to restart in error. */
function serialize({ clientState, ...stamp }: PersistedClient): string {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: plainStorage, key: 'queries', throttleTime: 250, serialize });

const persistence = {
  queryClient,
  persister,
  maxAge: 30 * DAY_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: (query: Query) => query.meta?.persist === true && query.state.data !== undefined,
  },
  // Read at each save, so that the copy is always stamped with its owner and never restored for anyone else.
  get buster(): string {
    return useAccount.getState().account?.user.id ?? 'guest';
  },
};

/** Fills the cache from the device, and keeps the device's copy up to date from then on. */
export async function restoreQueries(): Promise<void> {
  // A copy that cannot be read is discarded by the library; the data is fetched again.
  await persistQueryClientRestore(persistence).catch(() => undefined);
  persistQueryClientSubscribe(persistence);
}
