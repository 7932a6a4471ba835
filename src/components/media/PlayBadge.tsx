import Play from 'lucide-react-native/icons/play';
import {StyleSheet, View} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {formatDuration} from '../../utils/format';
import {Icon} from '../Icon';
import {Text} from '../Text';

export const DurationBadge = ({durationMs}: {durationMs?: number | null}) => {
  const styles = useStyles();
  return durationMs ? (
    <View style={styles.duration}>
      <Text variant="small" color="onMedia" maxFontSizeMultiplier={1.3}>
        {formatDuration(durationMs)}
      </Text>
    </View>
  ) : null;
};

/** Covers a video's poster with a play symbol and its duration. */
export const PlayBadge = ({durationMs}: {durationMs: number | null}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
      <View style={styles.disc}>
        <Icon icon={Play} size={24} color="onMedia" fill="onMedia" />
      </View>
      <DurationBadge durationMs={durationMs} />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  cover: {alignItems: 'center', justifyContent: 'center'},
  disc: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  duration: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
