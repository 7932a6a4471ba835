import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radii, spacing, useTheme} from '../../theme';
import {Column, Row} from '../layout/Stack';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

export const SkeletonBlock = ({
  width = '100%',
  height = 14,
  radius = radii.thumbnail,
}: SkeletonBlockProps) => {
  const {colors} = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.fill,
      }}
    />
  );
};

/** Pulses its SkeletonBlocks and announces that content is loading. */
export const Skeleton = ({children}: PropsWithChildren) => {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 700}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
};

export const RowsSkeleton = ({rowCount = 7}: {rowCount?: number}) => (
  <Skeleton>
    {Array.from({length: rowCount}, (_, index) => (
      <Row key={index} gap="md">
        <SkeletonBlock width={48} height={48} radius={radii.pill} />
        <Column gap="sm" isFlexible>
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="70%" />
        </Column>
      </Row>
    ))}
  </Skeleton>
);

/** The shape of a screen that starts with a cover picture. */
export const CoverSkeleton = () => (
  <Column>
    <SkeletonBlock height={240} radius={0} />
    <RowsSkeleton rowCount={4} />
  </Column>
);

const styles = StyleSheet.create({
  skeleton: {gap: spacing.lg, padding: spacing.lg},
});
