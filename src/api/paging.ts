import {
  infiniteQueryOptions,
  onlineManager,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {fetchJson} from './client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedData<Item> = InfiniteData<Page<Item>>;

/** `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions {
  queryKey: QueryKey;
  path: string;
  params?: object;
  isEnabled?: boolean;
  isPersisted?: boolean;
  /** Shows the items of the previous `queryKey` while a new one loads. */
  keepsPreviousItems?: boolean;
}

const flattenPages = <Item>(data: PagedData<Item>): Item[] =>
  data.pages.flatMap(page => page.items);

/** Offline, the new items never arrive, and the previous ones would pass for them. */
const keepWhileOnline = <Data>(previousData: Data): Data | undefined =>
  onlineManager.isOnline() ? previousData : undefined;

export const buildPagedOptions = <Item>({
  queryKey,
  path,
  params,
  isEnabled,
  isPersisted,
  keepsPreviousItems,
}: PagedQueryOptions) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({pageParam}) =>
      fetchJson<Page<Item>>(path, {...params, cursor: pageParam}),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
    enabled: isEnabled,
    placeholderData: keepsPreviousItems ? keepWhileOnline : undefined,
    meta: {isPersisted},
  });

export const usePagedQuery = <Item>(
  options: PagedQueryOptions,
): PagedQuery<Item> => useInfiniteQuery(buildPagedOptions<Item>(options));

/** Builds a `setQueriesData` updater that maps or filters each page's items. */
export const updatePagedItems =
  <Item>(updateItems: (items: Item[]) => Item[]) =>
  (data: PagedData<Item> | undefined): PagedData<Item> | undefined =>
    data && {
      ...data,
      pages: data.pages.map(page => ({
        ...page,
        items: updateItems(page.items),
      })),
    };
