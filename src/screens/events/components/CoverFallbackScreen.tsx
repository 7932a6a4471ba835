import type {UseQueryResult} from '@tanstack/react-query';
import {QueryFallback} from '../../../components/feedback/QueryBoundary';
import {CoverSkeleton} from '../../../components/feedback/Skeleton';
import {Screen} from '../../../components/layout/Screen';

/** The height of CoverSkeleton's picture, so that nothing moves on load. */
export const COVER_HEIGHT = 240;

/** Replaces a screen with a cover while its query has no data. */
export const CoverFallbackScreen = ({query}: {query: UseQueryResult}) => (
  <Screen
    variant={query.error || query.isPaused ? 'detail' : 'overlay'}
    layout="scroll">
    <QueryFallback query={query} skeleton={<CoverSkeleton />} />
  </Screen>
);
