import Ear from 'lucide-react-native/icons/ear';
import Hand from 'lucide-react-native/icons/hand';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import {useTranslation} from 'react-i18next';
import type {SelfiePose} from '../../../api/schema';
import {Icon, type IconComponent} from '../../../components/Icon';
import {Card} from '../../../components/layout/Card';
import {Column, Row} from '../../../components/layout/Stack';
import {LocalMediaPreview} from '../../../components/media/LocalMediaPreview';
import {Text} from '../../../components/Text';
import type {LocalMedia} from '../../../services/media';
import {createStyles, spacing} from '../../../theme';

const GESTURE_ICONS: Partial<Record<SelfiePose, IconComponent>> = {
  thumbs_up: ThumbsUp,
  open_palm: Hand,
  fist: HandFist,
  point_up: Pointer,
  hand_on_head: Hand,
  touch_ear: Ear,
  touch_chin: Pointer,
};

interface PoseCardProps {
  pose: SelfiePose;
  /** Replaces the illustration once it is taken. */
  selfie?: LocalMedia;
}

export const PoseCard = ({pose, selfie}: PoseCardProps) => {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  const gestureIcon = GESTURE_ICONS[pose];

  return (
    <Card isFlush>
      {selfie ? (
        <LocalMediaPreview
          media={selfie}
          resizeMode="contain"
          style={styles.selfie}
        />
      ) : (
        <Row gap="lg" style={styles.illustration}>
          <Icon icon={ScanFace} size={112} color="accent" />
          {gestureIcon && <Icon icon={gestureIcon} size={72} color="brand" />}
        </Row>
      )}
      <Column gap="xs" style={styles.instruction}>
        <Text variant="overline" color="accent" align="center">
          {t('selfie.poseLabel')}
        </Text>
        <Text role="heading" variant="title" align="center">
          {t(`selfie.poses.${pose}`)}
        </Text>
      </Column>
    </Card>
  );
};

const useStyles = createStyles(({colors}) => ({
  selfie: {height: 320},
  illustration: {
    height: 240,
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  instruction: {padding: spacing.lg},
}));
