import Scale from 'lucide-react-native/icons/scale';
import {useTranslation} from 'react-i18next';
import type {PendingAppeal} from '../../../src/api/schema';
import {Text} from '../../../src/components/Text';
import {i18n} from '../../../src/i18n';
import {useAppeals, useDecideAppeal} from '../api';
import {AuditEntryText} from '../components/AuditEntryText';
import {CaseEvidence} from '../components/CaseEvidence';
import {DecisionBar} from '../components/DecisionBar';
import type {DecisionChoice} from '../components/DecisionForm';
import {DetailCard, DetailPane} from '../components/DetailPane';
import {MemberHistory} from '../components/MemberHistory';
import {Panes} from '../components/Panes';
import type {QueueRowContent} from '../components/QueueRow';
import {formatMemberName, formatTimestamp} from '../format';

const getRowContent = (item: PendingAppeal): QueueRowContent => ({
  icon: Scale,
  title: formatMemberName(item.action.subject),
  excerpt: item.text,
  status: i18n.t(`console:actions.${item.action.kind}`),
  createdAt: item.createdAt,
});

const AppealPane = ({item}: {item: PendingAppeal}) => {
  const {t} = useTranslation('console');
  const {mutate, isPending} = useDecideAppeal(item.id);
  const {caseId, subject} = item.action;

  const buildChoice = (isGranted: boolean): DecisionChoice => ({
    label: t(isGranted ? 'decision.grant' : 'decision.reject'),
    keyName: isGranted ? 'a' : 'r',
    tone: isGranted ? 'tinted' : 'neutral',
    noteLabel: t('decision.memberNote'),
    onSubmit: ({note}) => mutate({isGranted, response: note}),
  });

  return (
    <DetailPane
      title={formatMemberName(subject)}
      subtitle={formatTimestamp(item.createdAt)}
      footer={
        <DecisionBar
          choices={[buildChoice(true), buildChoice(false)]}
          isPending={isPending}
        />
      }>
      <DetailCard title={t('audit.appeal')}>
        <Text selectable>{item.text}</Text>
      </DetailCard>
      <DetailCard title={t('audit.decision')}>
        <AuditEntryText entry={item.action} />
      </DetailCard>
      {caseId ? <CaseEvidence caseId={caseId} subject={subject} /> : null}
      {subject && <MemberHistory userId={subject.id} />}
    </DetailPane>
  );
};

export const AppealsSection = () => (
  <Panes
    query={useAppeals()}
    getRowContent={getRowContent}
    Detail={AppealPane}
  />
);
