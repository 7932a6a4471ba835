import type {UseQueryResult} from '@tanstack/react-query';
import {QueryFallback} from '../../../components/feedback/QueryBoundary';
import {CoverSkeleton} from '../../../components/feedback/Skeleton';
import {Screen} from '../../../components/layout/Screen';

/** Replaces a screen with a cover while its query has no data. */
export const CoverFallbackScreen = ({query}: {query: UseQueryResult}) => (
  <Screen
    variant={query.error || query.isPaused ? 'detail' : 'overlay'}
    layout="scroll">
    <QueryFallback query={query} skeleton={<CoverSkeleton />} />
  </Screen>
);
