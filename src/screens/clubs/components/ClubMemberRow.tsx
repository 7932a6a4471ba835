import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useTranslation} from 'react-i18next';
import {useClubMemberAction} from '../../../api/clubs';
import type {ClubDetail, ClubMemberEntry} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {confirmAction} from '../../../components/feedback/confirm';
import {UserRow} from '../../../components/people/UserRow';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {listRoleActions, type RoleAction} from '../permissions';

const ACTION_ICONS = {
  promote: ShieldCheck,
  demote: ShieldOff,
  transfer: Crown,
  remove: UserMinus,
  ban: Ban,
};

const isDestructive = (action: RoleAction) =>
  action === 'remove' || action === 'ban';

interface ClubMemberRowProps {
  club: ClubDetail;
  member: ClubMemberEntry;
}

export const ClubMemberRow = ({club, member}: ClubMemberRowProps) => {
  const {user, role} = member;
  const {t} = useTranslation('clubs');
  const memberAction = useClubMemberAction(club.id, user.id);
  const [menuProps, openMenu] = useSheet();
  const actions = listRoleActions(club.viewerRole, role);

  const confirmMemberAction = async (action: RoleAction) => {
    const isConfirmed = await confirmAction({
      title: t(`roleActions.${action}.title`, {name: user.displayName}),
      body: t(`roleActions.${action}.body`),
      confirmLabel: t(`roleActions.${action}.label`),
      isDestructive: isDestructive(action),
    });
    if (isConfirmed) {
      memberAction.mutate(action);
    }
  };

  return (
    <UserRow
      user={user}
      subtitle={role === 'member' ? undefined : t(`roles.${role}`)}
      trailing={
        actions.length > 0 && (
          <>
            <IconButton
              icon={Ellipsis}
              color="textMuted"
              label={t('members.manage', {name: user.displayName})}
              isDisabled={memberAction.isPending}
              onPress={openMenu}
            />
            <ActionSheet
              {...menuProps}
              title={user.displayName}
              actions={actions.map(action => ({
                icon: ACTION_ICONS[action],
                label: t(`roleActions.${action}.label`),
                isDestructive: isDestructive(action),
                onPress: () => confirmMemberAction(action),
              }))}
            />
          </>
        )
      }
    />
  );
};
