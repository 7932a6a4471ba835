import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {UserSummary} from '../../api/schema';
import {typography, useTheme} from '../../theme';
import {Text, type TextProps} from '../Text';

// An eight-lobed rosette around (12, 12), and its tick.
const ROSETTE_PATH =
  'M15.4 3.7a3.6 3.6 0 0 1 4.9 4.9a3.6 3.6 0 0 1 0 6.8a3.6 3.6 0 0 1-4.9 4.9a3.6 3.6 0 0 1-6.8 0a3.6 3.6 0 0 1-4.9-4.9a3.6 3.6 0 0 1 0-6.8a3.6 3.6 0 0 1 4.9-4.9a3.6 3.6 0 0 1 6.8 0z';
const TICK_PATH = 'M8.2 12.3l2.6 2.6l5-5.4';

/** Marks a paying member. */
export const MemberBadge = ({size = 16}: {size?: number}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View accessible role="img" aria-label={t('memberBadge')}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ROSETTE_PATH} fill={colors.brand} />
        <Path
          d={TICK_PATH}
          fill="none"
          stroke={colors.onMedia}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

interface UserNameProps extends Pick<TextProps, 'variant' | 'color'> {
  user: Pick<UserSummary, 'displayName' | 'isMember'>;
}

export const UserName = ({user, variant = 'body', color}: UserNameProps) => (
  <View style={styles.row}>
    <Text
      variant={variant}
      weight="bold"
      color={color}
      numberOfLines={1}
      style={styles.name}>
      {user.displayName}
    </Text>
    {user.isMember && (
      <MemberBadge size={Math.min(typography[variant].fontSize + 1, 22)} />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1},
  name: {flexShrink: 1},
});
