import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useTranslation} from 'react-i18next';
import type {AuditEntry} from '../../../src/api/schema';
import {EmptyState} from '../../../src/components/feedback/EmptyState';
import {i18n} from '../../../src/i18n';
import {TARGET_ICONS} from '../../../src/screens/moderation/icons';
import {useAuditLog} from '../api';
import {AuditEntryText} from '../components/AuditEntryText';
import {CaseEvidence} from '../components/CaseEvidence';
import {DetailCard, DetailPane} from '../components/DetailPane';
import {Panes} from '../components/Panes';
import type {QueueRowContent} from '../components/QueueRow';
import {formatTargetTitle, formatTimestamp} from '../format';

const getRowContent = (item: AuditEntry): QueueRowContent => ({
  icon: TARGET_ICONS[item.targetType],
  title: i18n.t(`console:actions.${item.kind}`),
  excerpt: formatTargetTitle(item.targetType, item.subject),
  createdAt: item.createdAt,
});

const AuditPane = ({item}: {item: AuditEntry}) => {
  const {t} = useTranslation('console');
  return (
    <DetailPane
      title={formatTargetTitle(item.targetType, item.subject)}
      subtitle={formatTimestamp(item.createdAt)}>
      <DetailCard title={t('audit.decision')}>
        <AuditEntryText entry={item} />
      </DetailCard>
      {item.caseId ? (
        <CaseEvidence caseId={item.caseId} subject={item.subject} />
      ) : null}
    </DetailPane>
  );
};

export const AuditSection = () => {
  const {t} = useTranslation('console');
  return (
    <Panes
      query={useAuditLog()}
      getRowContent={getRowContent}
      Detail={AuditPane}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title={t('audit.emptyTitle')}
          body={t('audit.emptyBody')}
        />
      }
    />
  );
};
