import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Row} from '../../../components/layout/Stack';
import {radii} from '../../../theme';

const BUBBLE_WIDTHS = ['60%', '45%', '70%', '35%', '55%'] as const;

export const ThreadSkeleton = () => (
  <Skeleton>
    {BUBBLE_WIDTHS.map((width, index) => (
      <Row key={width} style={index % 2 === 1 && styles.ownRow}>
        <SkeletonBlock width={width} height={42} radius={radii.card} />
      </Row>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({ownRow: {justifyContent: 'flex-end'}});
