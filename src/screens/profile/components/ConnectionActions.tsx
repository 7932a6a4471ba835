import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import type {ConnectionList} from '../../../api/relationships';
import type {UserSummary} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {useRelationshipActions} from '../hooks/useRelationshipActions';

interface ConnectionActionsProps {
  list: ConnectionList;
  user: UserSummary;
}

/** The controls beside a member in one of the viewer's own lists. */
export const ConnectionActions = ({list, user}: ConnectionActionsProps) => {
  const {t} = useTranslation(['profile', 'common']);
  const buildAction = useRelationshipActions(user);
  const secondaryProps = {variant: 'secondary', isCompact: true} as const;

  switch (list) {
    case 'friends':
      return (
        <IconButton
          {...buildAction('removeFriend')}
          icon={UserMinus}
          size={20}
          color="textMuted"
        />
      );
    case 'incoming-requests':
      return (
        <>
          <Button
            {...buildAction('acceptRequest')}
            haptic="success"
            isCompact
          />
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
