import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {spacing, useTheme, type ColorName} from '../theme';
import {Text} from './Text';

interface LogoMarkProps {
  width?: number;
  /** The colour of the second ring. */
  color?: ColorName;
}

export const LogoMark = ({width = 36, color = 'text'}: LogoMarkProps) => {
  const {colors} = useTheme();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 44) / 64}
      viewBox="0 0 64 44"
      fill="none"
      strokeWidth={7}>
      <Circle cx={22} cy={22} r={17} stroke={colors.brand} />
      <Circle cx={42} cy={22} r={17} stroke={colors[color]} />
      <Path d="M22 5a17 17 0 0 1 17 17" stroke={colors.brand} />
    </Svg>
  );
};

export const Logo = () => {
  const {t} = useTranslation();
  return (
    <View style={styles.logo}>
      <LogoMark />
      <Text variant="display" maxFontSizeMultiplier={1} style={styles.wordmark}>
        {t('appName')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  logo: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wordmark: {textTransform: 'lowercase', paddingBottom: spacing.xs},
});
