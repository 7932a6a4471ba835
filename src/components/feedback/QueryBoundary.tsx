import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode, getErrorMessage} from '../../api/errors';
import {EmptyState} from './EmptyState';
import {RowsSkeleton} from './Skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

interface QueryFallbackProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
}

/** What to show while a query has no data: offline, an error or a skeleton. */
export const QueryFallback = <Data,>({
  query,
  skeleton = <RowsSkeleton />,
}: QueryFallbackProps<Data>) => {
  const {t} = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('offline.title')}
        body={t('offline.body')}
      />
    );
  }
  if (!query.error) {
    return skeleton;
  }
  const body = getErrorMessage(query.error);
  return getErrorCode(query.error) === 'not_found' ? (
    <EmptyState icon={EyeOff} title={t('notFoundTitle')} body={body} />
  ) : (
    <EmptyState
      icon={CloudAlert}
      title={t('loadFailed')}
      body={body}
      action={{label: t('actions.retry'), onPress: query.refetch}}
    />
  );
};

export const QueryBoundary = <Data,>({
  query,
  skeleton,
  children,
}: QueryFallbackProps<Data> & {children: (data: Data) => ReactNode}) =>
  query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
