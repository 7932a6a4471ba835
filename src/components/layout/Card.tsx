import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';

interface CardProps {
  onPress?: () => void;
  /** Drops the padding, for a card that starts with a picture. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const Card = ({
  onPress,
  isFlush = false,
  style,
  children,
}: CardProps) => {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: {gap: spacing.md, padding: spacing.md},
}));
