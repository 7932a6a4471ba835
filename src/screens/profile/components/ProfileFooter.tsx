import MessageCircle from 'lucide-react-native/icons/message-circle';
import Clock from 'lucide-react-native/icons/clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ApiError, getErrorMessage} from '../../../api/errors';
import type {FriendshipState, MemberProfile} from '../../../api/schema';
import {Button, type ButtonProps} from '../../../components/buttons/Button';
import {Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {useOpenChat} from '../../../hooks/useOpenChat';
import {useHasLargeText} from '../../../theme/fontScale';
import {useRelationshipActions} from '../hooks/useRelationshipActions';

export const ProfileFooter = ({profile}: {profile: MemberProfile}) => {
  const {t} = useTranslation('profile');
  const {openChat, isPending} = useOpenChat();
  const buildAction = useRelationshipActions(profile);
  const hasLargeText = useHasLargeText();
  const {friendship, canMessage, messageRefusal} = profile;
  const isFriendshipPrimary =
    friendship === 'incoming' || (friendship === 'none' && !canMessage);

  const friendshipButtons: Record<FriendshipState, ButtonProps> = {
    none: {...buildAction('requestFriendship'), icon: UserPlus},
    incoming: {...buildAction('acceptRequest'), icon: UserCheck},
    outgoing: {
      ...buildAction('cancelRequest'),
      label: t('member.requested'),
      icon: Clock,
    },
    friends: {
      ...buildAction('removeFriend'),
      label: t('connections.friends'),
      icon: UserCheck,
    },
  };

  return (
    <>
      {messageRefusal && (
        <Text variant="caption" color="textMuted" align="center">
          {getErrorMessage(new ApiError(messageRefusal))}
        </Text>
      )}
      <Row gap="sm" style={styles.buttons}>
        {canMessage && (
          <Button
            icon={hasLargeText ? undefined : MessageCircle}
            label={t('member.message')}
            variant={isFriendshipPrimary ? 'secondary' : 'primary'}
            isLoading={isPending}
            onPress={() => openChat(profile.id)}
            style={styles.button}
          />
        )}
        <Button
          {...friendshipButtons[friendship]}
          icon={hasLargeText ? undefined : friendshipButtons[friendship].icon}
          variant={isFriendshipPrimary ? 'primary' : 'secondary'}
          haptic="impact"
          style={styles.button}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: {alignItems: 'stretch', flexWrap: 'wrap'},
  button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
