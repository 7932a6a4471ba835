import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import type {VerificationStatus} from '../../../api/schema';
import {StepProgress} from '../../../components/feedback/StepProgress';
import {Icon} from '../../../components/Icon';
import {Card} from '../../../components/layout/Card';
import {IconTile} from '../../../components/layout/IconTile';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {getNextStep, getRankName, RANK_NAMES} from '../ranks';

interface RankCardProps {
  /** Until it loads, the card shows the rank without the next step. */
  status?: VerificationStatus;
  onPress?: () => void;
}

export const RankCard = ({status, onPress}: RankCardProps) => {
  const {t} = useTranslation('profile');
  const me = useMe();
  const rank = status?.rank ?? me.verificationRank;
  const rankLabel = t('verification.rank', {rank});
  const subtitle = status
    ? t(`verification.steps.${getNextStep(status, me.photos.length > 0)}`, {
        received: status.vouchers.length,
        required: status.requiredVouchCount,
      })
    : rankLabel;

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={ShieldCheck} />
        <Column isFlexible>
          <Text weight="bold">
            {t(`verification.ranks.${getRankName(rank)}.title`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </Column>
        {onPress && <Icon icon={ChevronRight} size={18} color="textMuted" />}
      </Row>
      <StepProgress
        label={rankLabel}
        completedCount={rank + 1}
        stepCount={RANK_NAMES.length}
      />
    </Card>
  );
};
