import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {Text} from '../Text';
import {Card} from './Card';
import {Column} from './Stack';

interface CoverCardProps {
  /** Fills the card's picture area. */
  cover: ReactNode;
  /** Short text over the cover's corner. */
  badge: string | null;
  title: string;
  subtitle: string;
  onPress: () => void;
  children?: ReactNode;
}

/** A list card that starts with a picture, with the screen's gutter. */
export const CoverCard = ({
  cover,
  badge,
  title,
  subtitle,
  onPress,
  children,
}: CoverCardProps) => {
  const styles = useStyles();
  return (
    <Card isFlush style={styles.card} onPress={onPress}>
      <View style={styles.cover}>{cover}</View>
      <Column gap="xs" style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
        {children}
      </Column>
      {badge ? (
        <View style={styles.badge}>
          <Text variant="overline" color="accent">
            {badge}
          </Text>
        </View>
      ) : null}
    </Card>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  cover: {width: '100%', aspectRatio: 2.8, backgroundColor: colors.fill},
  text: {padding: spacing.md},
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
