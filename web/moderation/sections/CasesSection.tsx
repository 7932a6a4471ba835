import {useTranslation} from 'react-i18next';
import type {CaseSummary, ReportReason} from '../../../src/api/schema';
import {i18n} from '../../../src/i18n';
import {TARGET_ICONS} from '../../../src/screens/moderation/icons';
import {joinDetails} from '../../../src/utils/format';
import {useCaseDetail, useCases, useDecideCase} from '../api';
import {CaseEvidence} from '../components/CaseEvidence';
import {DetailPane} from '../components/DetailPane';
import {MemberHistory} from '../components/MemberHistory';
import {Panes} from '../components/Panes';
import type {QueueRowContent} from '../components/QueueRow';
import {SanctionBar} from '../components/SanctionBar';
import {formatTargetTitle, formatTimestamp} from '../format';

const getMainReason = ({reasons}: CaseSummary): ReportReason =>
  reasons.includes('underage') ? 'underage' : (reasons[0] ?? 'other');

const getRowContent = (item: CaseSummary): QueueRowContent => ({
  icon: TARGET_ICONS[item.targetType],
  title: formatTargetTitle(item.targetType, item.subject),
  // A profile's excerpt is the name, which the title already has.
  excerpt: item.targetType === 'user' ? undefined : item.excerpt,
  status: joinDetails(
    i18n.t(`moderation:reasons.${getMainReason(item)}`),
    i18n.t('console:reportCount', {count: item.reasons.length}),
    item.isHidden && i18n.t('console:hidden'),
  ),
  isUrgent: getMainReason(item) === 'underage',
  createdAt: item.createdAt,
});

const CasePane = ({item}: {item: CaseSummary}) => {
  const {t} = useTranslation('console');
  const decision = useDecideCase(item.id);
  const isEvidenceLoaded = useCaseDetail(item.id).data !== undefined;
  return (
    <DetailPane
      title={formatTargetTitle(item.targetType, item.subject)}
      subtitle={joinDetails(
        formatTimestamp(item.createdAt),
        item.isHidden && t('actions.hide'),
        item.subject?.status === 'suspended' && t('suspended'),
      )}
      footer={
        isEvidenceLoaded && (
          <SanctionBar
            dismissal={{
              label: t('decision.dismiss'),
              keyName: 'd',
              noteLabel: t('decision.internalNote'),
            }}
            targetType={item.targetType}
            hasMember={item.subject !== null}
            defaultReason={getMainReason(item)}
            decision={decision}
          />
        )
      }>
      <CaseEvidence caseId={item.id} subject={item.subject} />
      {item.subject && <MemberHistory userId={item.subject.id} />}
    </DetailPane>
  );
};

export const CasesSection = () => (
  <Panes query={useCases()} getRowContent={getRowContent} Detail={CasePane} />
);
