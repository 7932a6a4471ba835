import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import type {PersistQueryClientOptions} from '@tanstack/react-query-persist-client';
import {version} from '../../package.json';
import {showErrorToast} from '../components/feedback/toast';
import {getErrorCode} from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query readable offline and after a restart. */
    queryMeta: {isPersisted?: boolean};
    /** A failed mutation shows a toast unless its screen shows the error. */
    mutationMeta: {isErrorShownInline?: boolean};
  }
}

export const ownProfileKey = ['me'] as const;

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** The reloaded profile makes the navigator show the suspension screen. */
const reloadProfileIfSuspended = (error: Error): void => {
  if (getErrorCode(error) === 'account_suspended') {
    queryClient.invalidateQueries({queryKey: ownProfileKey, exact: true});
  }
};

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // The API client retries transient failures itself.
    queries: {retry: false, staleTime: 15_000, gcTime: CACHE_LIFETIME_MS},
    mutations: {networkMode: 'always'},
  },
  queryCache: new QueryCache({
    onError: (error, query) => {
      reloadProfileIfSuspended(error);
      if (getErrorCode(error) === 'not_found') {
        // The resource was removed or its owner blocked the viewer.
        query.setState({data: undefined});
      }
    },
  }),
  mutationCache: new MutationCache({
    onError: (error, _variables, _context, mutation) => {
      reloadProfileIfSuspended(error);
      if (!mutation.meta?.isErrorShownInline) {
        showErrorToast(error);
      }
    },
  }),
});

const isPagedData = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const keepFirstPage = (data: unknown): unknown =>
  isPagedData(data)
    ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)}
    : data;

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'clasp.queries',
  }),
  maxAge: CACHE_LIFETIME_MS,
  buster: version,
  dehydrateOptions: {
    shouldDehydrateQuery: query =>
      Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
    serializeData: keepFirstPage,
  },
};

/** Restored data shows at once, but may have been removed or blocked since. */
export const refreshRestoredQueries = (): Promise<void> =>
  queryClient.invalidateQueries({refetchType: 'none'});
