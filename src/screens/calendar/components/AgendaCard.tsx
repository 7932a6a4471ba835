import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {spacing} from '../../../theme';

export const THUMBNAIL_SIZE = 52;

interface AgendaCardProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export const AgendaCard = ({onPress, ...rowProps}: AgendaCardProps) => (
  <Card onPress={onPress} style={styles.card}>
    <ListRow {...rowProps} />
  </Card>
);

export const AgendaSkeleton = () => (
  <Skeleton>
    {[0, 1, 2].map(index => (
      <Card key={index}>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="70%" />
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({card: {paddingVertical: spacing.md / 2}});
