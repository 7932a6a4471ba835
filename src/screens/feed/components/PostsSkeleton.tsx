import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Column, Row} from '../../../components/layout/Stack';
import {radii, spacing} from '../../../theme';

export const PostsSkeleton = ({postCount = 2}: {postCount?: number}) => (
  <Skeleton>
    {Array.from({length: postCount}, (_, index) => (
      <Column key={index} gap="md" style={styles.post}>
        <Row gap="md">
          <SkeletonBlock width={40} height={40} radius={radii.pill} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="50%" height={10} />
          </Column>
        </Row>
        <SkeletonBlock width="85%" />
        <SkeletonBlock height={200} radius={radii.control} />
      </Column>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({post: {paddingBottom: spacing.lg}});
