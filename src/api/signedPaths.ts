import {queryClient} from './queryClient';

const CLOCK_SKEW_MS = 5 * 60_000;
const BATCH_DELAY_MS = 100;

const pendingPaths = new Set<string>();

/** The media key and variant, without the signature. */
export const getCacheKey = (path: string): string => path.replace(/\?.*/, '');

const isExpired = (path: string): boolean =>
  Number(/expires=(\d+)/.exec(path)?.[1]) * 1000 < Date.now() + CLOCK_SKEW_MS;

const refetchPendingPaths = (): void => {
  const paths = [...pendingPaths];
  pendingPaths.clear();
  queryClient.invalidateQueries(
    {
      type: 'active',
      predicate: ({state}) => {
        const json = JSON.stringify(state.data ?? null);
        return paths.some(path => json.includes(path));
      },
    },
    {cancelRefetch: false},
  );
};

/**
 * Call when `path` fails to load. Only the route that returned a path can sign
 * it again, after checking visibility, so the queries that hold it are refetched.
 */
export const refreshExpiredPath = (path: string): void => {
  if (isExpired(path)) {
    if (pendingPaths.size === 0) {
      setTimeout(refetchPendingPaths, BATCH_DELAY_MS);
    }
    pendingPaths.add(path);
  }
};
