import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOwnReports} from '../../../api/reports';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {PagedList} from '../../../components/layout/PagedList';
import {spacing} from '../../../theme';
import {formatDate, joinDetails} from '../../../utils/format';
import {TARGET_ICONS} from '../icons';

export const OwnReportsPane = () => {
  const {t} = useTranslation('moderation');
  return (
    <PagedList
      query={useOwnReports()}
      tabIndex={0}
      keyExtractor={report => report.id}
      contentContainerStyle={styles.content}
      emptyState={
        <EmptyState
          icon={Flag}
          title={t('standing.noReportsTitle')}
          body={t('standing.noReportsBody')}
        />
      }
      renderItem={({item: report}) => (
        <ListRow
          leading={<IconTile icon={TARGET_ICONS[report.targetType]} />}
          title={t(`reportStatuses.${report.status}`)}
          subtitle={joinDetails(
            t(`targets.${report.targetType}`),
            t(`reasons.${report.reason}`),
          )}
          value={formatDate(report.createdAt, 'dayMonthShort')}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
