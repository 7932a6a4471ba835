import {StyleSheet} from 'react-native';
import {Entrance} from '../../../components/feedback/Entrance';
import type {IconComponent} from '../../../components/Icon';
import {IconTile} from '../../../components/layout/IconTile';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';

interface StatusHeaderProps {
  icon: IconComponent;
  title: string;
  body: string;
}

export const StatusHeader = ({icon, title, body}: StatusHeaderProps) => (
  <Column gap="md" style={styles.header}>
    <Entrance effect="zoom">
      <IconTile icon={icon} size={64} />
    </Entrance>
    <Column gap="xs">
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {body}
      </Text>
    </Column>
  </Column>
);

const styles = StyleSheet.create({
  header: {alignItems: 'center', padding: spacing.sm},
});
