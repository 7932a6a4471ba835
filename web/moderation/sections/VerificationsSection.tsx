import ScanFace from 'lucide-react-native/icons/scan-face';
import {useTranslation} from 'react-i18next';
import type {
  PendingVerification,
  SelfieRejectionReason,
} from '../../../src/api/schema';
import {i18n} from '../../../src/i18n';
import {LabelledText} from '../../../src/screens/moderation/components/LabelledText';
import {useDecideVerification, useVerifications} from '../api';
import {BlurredMedia} from '../components/BlurredMedia';
import {DecisionBar} from '../components/DecisionBar';
import type {DecisionChoice} from '../components/DecisionForm';
import {DetailCard, DetailPane} from '../components/DetailPane';
import {Panes} from '../components/Panes';
import type {QueueRowContent} from '../components/QueueRow';
import {formatTimestamp} from '../format';

const REJECTION_REASONS: SelfieRejectionReason[] = [
  'wrong_pose',
  'face_unclear',
  'photo_mismatch',
];

const getRowContent = (item: PendingVerification): QueueRowContent => ({
  icon: ScanFace,
  title: item.displayName,
  excerpt: i18n.t(`profile:selfie.poses.${item.pose}`),
  createdAt: item.submittedAt,
});

const VerificationPane = ({item}: {item: PendingVerification}) => {
  const {t} = useTranslation(['console', 'profile']);
  const {mutate, isPending} = useDecideVerification(item.id);
  const choices: DecisionChoice<SelfieRejectionReason>[] = [
    {
      label: t('decision.approve'),
      keyName: 'a',
      tone: 'tinted',
      onSubmit: () => mutate({isApproved: true}),
    },
    {
      label: t('decision.reject'),
      keyName: 'r',
      tone: 'neutral',
      reasons: REJECTION_REASONS.map(value => ({
        value,
        label: t(`verification.reasons.${value}`),
      })),
      onSubmit: ({reason}) =>
        mutate({isApproved: false, rejectionReason: reason}),
    },
  ];

  return (
    <DetailPane
      title={item.displayName}
      subtitle={formatTimestamp(item.submittedAt)}
      footer={<DecisionBar choices={choices} isPending={isPending} />}>
      <DetailCard title={t('verification.comparison')}>
        <LabelledText
          label={t('verification.pose')}
          text={t(`profile:selfie.poses.${item.pose}`)}
        />
        <BlurredMedia items={[item.selfie, ...item.photos]} />
      </DetailCard>
    </DetailPane>
  );
};

export const VerificationsSection = () => (
  <Panes
    query={useVerifications()}
    getRowContent={getRowContent}
    Detail={VerificationPane}
  />
);
