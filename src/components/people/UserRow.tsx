import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {UserSummary} from '../../api/schema';
import {spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Column, Row} from '../layout/Stack';
import {Text} from '../Text';
import {Avatar} from './Avatar';
import {UserName} from './UserName';

interface UserRowProps {
  user: UserSummary;
  subtitle?: string;
  /** Controls beside the row. */
  trailing?: ReactNode;
  /** Defaults to opening the member's profile. */
  onPress?: () => void;
}

/** A member in a list, with the screen's gutter. */
export const UserRow = ({user, subtitle, trailing, onPress}: UserRowProps) => {
  const navigation = useNavigation();
  const openProfile = () => navigation.navigate('Profile', {userId: user.id});
  return (
    <Row gap="sm" style={styles.row}>
      <Touchable onPress={onPress ?? openProfile} style={styles.person}>
        <Avatar user={user} size={48} />
        <Column isFlexible>
          <UserName user={user} />
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg},
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
