import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {RANK_NAMES} from '../ranks';

interface RankMarkerProps {
  rank: number;
  currentRank: number;
}

const RankMarker = ({rank, currentRank}: RankMarkerProps) => {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  const isNext = rank === currentRank + 1;

  return rank <= currentRank ? (
    <View
      accessible
      role="img"
      aria-label={t('verification.reached')}
      style={[styles.marker, styles.reachedMarker]}>
      <Icon icon={Check} size={16} color="onAccent" />
    </View>
  ) : (
    <View style={[styles.marker, isNext && styles.nextMarker]}>
      <Text
        variant="caption"
        weight="bold"
        color={isNext ? 'accent' : 'textMuted'}
        maxFontSizeMultiplier={1.2}>
        {rank}
      </Text>
    </View>
  );
};

export const RankList = ({currentRank}: {currentRank: number}) => {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  return (
    <View>
      {RANK_NAMES.map((name, rank) => (
        <Row key={name} gap="md" style={styles.rank}>
          <View style={styles.track}>
            <RankMarker rank={rank} currentRank={currentRank} />
            {rank < RANK_NAMES.length - 1 && (
              <View
                style={[styles.line, rank < currentRank && styles.reachedLine]}
              />
            )}
          </View>
          <Column isFlexible style={styles.description}>
            <Text weight="bold">{t(`verification.ranks.${name}.title`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`verification.ranks.${name}.body`)}
            </Text>
          </Column>
        </Row>
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  rank: {alignItems: 'stretch'},
  track: {alignItems: 'center'},
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  reachedMarker: {backgroundColor: colors.success},
  nextMarker: {
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.accentTint,
  },
  line: {flex: 1, width: 2, backgroundColor: colors.border},
  reachedLine: {backgroundColor: colors.success},
  description: {paddingTop: spacing.xs, paddingBottom: spacing.md},
}));
