import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import type {ConnectionList} from '../../../api/relationships';
import type {UserSummary} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Stack';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';
import {useOpenChat} from '../../../hooks/useOpenChat';
import {useHasLargeText} from '../../../theme/fontScale';
import {useRelationshipActions} from '../hooks/useRelationshipActions';

interface ConnectionActionsProps {
  list: ConnectionList;
  user: UserSummary;
}

/** The controls beside a member in one of the viewer's own lists. */
export const ConnectionActions = ({list, user}: ConnectionActionsProps) => {
  const {t} = useTranslation(['profile', 'common']);
  const buildAction = useRelationshipActions(user);
  const {openChat} = useOpenChat();
  const isCompactLayout = useIsCompactLayout();
  const hasLargeText = useHasLargeText();
  const secondaryProps = {variant: 'secondary', isCompact: true} as const;

  switch (list) {
    case 'friends':
      return (
        <Row>
          <IconButton
            icon={MessageCircle}
            size={20}
            label={t('member.message')}
            onPress={() => openChat(user.id)}
          />
          <IconButton
            {...buildAction('removeFriend')}
            icon={UserMinus}
            size={20}
            color="textMuted"
          />
        </Row>
      );
    case 'incoming-requests':
      return (
        <>
          {isCompactLayout && !hasLargeText ? (
            <IconButton
              {...buildAction('acceptRequest')}
              icon={Check}
              variant="primary"
            />
          ) : (
            <Button
              {...buildAction('acceptRequest')}
              haptic="success"
              isCompact
            />
          )}
          <IconButton
            {...buildAction('declineRequest')}
            icon={X}
            size={20}
            color="textMuted"
          />
        </>
      );
    case 'outgoing-requests':
      return (
        <Button
          {...buildAction('cancelRequest')}
          {...secondaryProps}
          label={t('common:actions.cancel')}
        />
      );
    case 'followers':
      return (
        <Button
          {...buildAction('removeFollower')}
          {...secondaryProps}
          label={t('common:actions.remove')}
        />
      );
    case 'following':
      return <Button {...buildAction('unfollow')} {...secondaryProps} />;
  }
};
