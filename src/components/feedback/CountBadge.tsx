import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyles, radii} from '../../theme';
import {Text} from '../Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export const CountBadge = ({count, style}: CountBadgeProps) => {
  const styles = useStyles();
  return count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text
        variant="small"
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  ) : null;
};

const useStyles = createStyles(({colors}) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
