import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PagedQuery} from '../../api/paging';
import {Button} from '../buttons/Button';
import {QueryBoundary} from '../feedback/QueryBoundary';
import {RowsSkeleton} from '../feedback/Skeleton';

interface PagedSectionProps<Item> {
  query: PagedQuery<Item>;
  emptyState: ReactElement | null;
  children: (items: Item[]) => ReactNode;
}

/** A paged list inside a scroll view, where a button loads the next page. */
export const PagedSection = <Item,>({
  query,
  emptyState,
  children,
}: PagedSectionProps<Item>) => {
  const {t} = useTranslation();
  return (
    <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={3} />}>
      {items => (
        <>
          {items.length > 0 ? children(items) : emptyState}
          {query.hasNextPage && (
            <Button
              variant="link"
              label={t('actions.showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
};
