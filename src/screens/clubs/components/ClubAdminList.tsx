import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useClubAdminList, useClubMemberAction} from '../../../api/clubs';
import type {UserSummary} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {PagedList} from '../../../components/layout/PagedList';
import {UserRow} from '../../../components/people/UserRow';
import {usePlatform} from '../../../services/context';
import {LiftBanButton} from '../../events/components/LiftBanButton';

interface ControlsProps {
  clubId: string;
  user: UserSummary;
}

const RequestControls = ({clubId, user}: ControlsProps) => {
  const {t} = useTranslation('clubs');
  const {mutate, isPending} = useClubMemberAction(clubId, user.id);
  const {device} = usePlatform();
  const approveRequest = () =>
    mutate('approve', {onSuccess: () => device.triggerHaptic?.('success')});
  return (
    <>
      <IconButton
        icon={X}
        color="textMuted"
        label={t('requests.decline', {name: user.displayName})}
        isDisabled={isPending}
        onPress={() => mutate('decline')}
      />
      <IconButton
        variant="primary"
        icon={Check}
        label={t('requests.approve', {name: user.displayName})}
        isDisabled={isPending}
        onPress={approveRequest}
      />
    </>
  );
};

const BanControls = ({clubId, user}: ControlsProps) => {
  const {mutate, isPending} = useClubMemberAction(clubId, user.id);
  return (
    <LiftBanButton isLoading={isPending} onPress={() => mutate('unban')} />
  );
};

interface ClubAdminListProps {
  clubId: string;
  list: 'requests' | 'bans';
}

export const ClubAdminList = ({clubId, list}: ClubAdminListProps) => {
  const {t} = useTranslation('clubs');
  const query = useClubAdminList(clubId, list);
  const Controls = list === 'requests' ? RequestControls : BanControls;
  return (
    <PagedList
      query={query}
      keyExtractor={user => user.id}
      renderItem={({item}) => (
        <UserRow
          user={item}
          trailing={<Controls clubId={clubId} user={item} />}
        />
      )}
      emptyState={
        <EmptyState
          icon={list === 'requests' ? UserPlus : ShieldCheck}
          title={t(`${list}.emptyTitle`)}
          body={t(`${list}.emptyBody`)}
        />
      }
    />
  );
};
