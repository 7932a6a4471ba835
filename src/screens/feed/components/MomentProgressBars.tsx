import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {Row} from '../../../components/layout/Stack';
import {createStyles, radii} from '../../../theme';

interface MomentProgressBarsProps {
  momentIds: string[];
  activeId: string;
  progress: SharedValue<number>;
}

export const MomentProgressBars = ({
  momentIds,
  activeId,
  progress,
}: MomentProgressBarsProps) => {
  const styles = useStyles();
  const activeIndex = momentIds.indexOf(activeId);
  const activeStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: progress.get()}],
  }));
  return (
    <Row aria-hidden gap="xs">
      {momentIds.map((id, index) => (
        <View key={id} style={styles.bar}>
          <View style={[StyleSheet.absoluteFill, styles.track]} />
          {index <= activeIndex && (
            <Animated.View
              style={[styles.fill, index === activeIndex && activeStyle]}
            />
          )}
        </View>
      ))}
    </Row>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {flex: 1, height: 3, overflow: 'hidden', borderRadius: radii.pill},
  track: {opacity: 0.35, backgroundColor: colors.onMedia},
  fill: {flex: 1, transformOrigin: 'left', backgroundColor: colors.onMedia},
}));
