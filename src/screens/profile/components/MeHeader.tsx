import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMe} from '../../../api/me';
import {useOwnCounts} from '../../../api/users';
import {Chip} from '../../../components/buttons/Chip';
import {IconButton} from '../../../components/buttons/IconButton';
import {Touchable} from '../../../components/buttons/Touchable';
import {Column, Row} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';
import {UserName} from '../../../components/people/UserName';
import {Text} from '../../../components/Text';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';
import {spacing} from '../../../theme';
import {joinDetails} from '../../../utils/format';

export const MeHeader = () => {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  const {data: counts} = useOwnCounts();
  const isCompact = useIsCompactLayout();
  const editProps = {
    label: t('common:actions.edit'),
    onPress: () => navigation.navigate('EditProfile'),
  };

  return (
    <Row gap="sm">
      <Touchable
        accessibilityHint={t('me.viewProfile')}
        onPress={() => navigation.navigate('Profile', {userId: me.id})}
        style={styles.identity}>
        <Avatar
          user={{displayName: me.displayName, photo: me.photos[0]}}
          size={72}
        />
        <Column isFlexible>
          <UserName user={me} variant="title" />
          <Text variant="caption" color="textMuted">
            {joinDetails(
              me.city,
              counts && t('me.friendCount', {count: counts.friendCount}),
              counts && t('me.clubCount', {count: counts.clubCount}),
            )}
          </Text>
        </Column>
      </Touchable>
      {isCompact ? (
        <IconButton icon={Pencil} size={20} {...editProps} />
      ) : (
        <Chip {...editProps} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
