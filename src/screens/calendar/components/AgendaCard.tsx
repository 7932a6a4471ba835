import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {spacing} from '../../../theme';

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

const styles = StyleSheet.create({card: {paddingVertical: spacing.md / 2}});
