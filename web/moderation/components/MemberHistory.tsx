import {useTranslation} from 'react-i18next';
import {Button} from '../../../src/components/buttons/Button';
import {QueryBoundary} from '../../../src/components/feedback/QueryBoundary';
import {RowsSkeleton} from '../../../src/components/feedback/Skeleton';
import {Text} from '../../../src/components/Text';
import {useAuditLog} from '../api';
import {AuditEntryText} from './AuditEntryText';
import {DetailCard} from './DetailPane';

export const MemberHistory = ({userId}: {userId: string}) => {
  const {t} = useTranslation(['console', 'common']);
  const history = useAuditLog(userId);
  return (
    <DetailCard title={t('history.title')}>
      <QueryBoundary query={history} skeleton={<RowsSkeleton rowCount={1} />}>
        {entries =>
          entries.length === 0 ? (
            <Text color="textMuted">{t('history.empty')}</Text>
          ) : (
            entries.map(entry => (
              <AuditEntryText key={entry.id} entry={entry} />
            ))
          )
        }
      </QueryBoundary>
      {history.hasNextPage && (
        <Button
          variant="link"
          label={t('history.more')}
          isLoading={history.isFetchingNextPage}
          onPress={history.fetchNextPage}
        />
      )}
    </DetailCard>
  );
};
