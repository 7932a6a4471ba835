import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {useSetClubArchived, useSetClubMembership} from '../../../api/clubs';
import type {ClubDetail} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {confirmAction} from '../../../components/feedback/confirm';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useShareLink} from '../../../hooks/useShareLink';
import {isClubAdmin} from '../permissions';

const useClubActions = (club: ClubDetail): (SheetAction | false)[] => {
  const {t} = useTranslation(['clubs', 'common']);
  const navigation = useNavigation();
  const setMembership = useSetClubMembership(club.id);
  const setArchived = useSetClubArchived(club.id);
  const isOwner = club.viewerRole === 'owner';
  const isActive = club.state === 'active';
  const openMembers = () =>
    navigation.navigate('ClubMembers', {clubId: club.id});

  const confirmThen =
    (name: 'leave' | 'archive' | 'transferFirst', runAction: () => void) =>
    async () => {
      const isConfirmed = await confirmAction({
        title: t(`${name}.title`, {name: club.name}),
        body: t(`${name}.body`),
        confirmLabel: t(`${name}.action`),
        isDestructive: name !== 'transferFirst',
      });
      if (isConfirmed) {
        runAction();
      }
    };

  return [
    isClubAdmin(club) &&
      isActive && {
        icon: Pencil,
        label: t('editClub'),
        onPress: () => navigation.navigate('ClubForm', {clubId: club.id}),
      },
    isClubAdmin(club) && {
      icon: UsersRound,
      label: t('manageMembers'),
      onPress: openMembers,
    },
    isOwner &&
      isActive && {
        icon: Archive,
        label: t('archive.action'),
        onPress: confirmThen('archive', () => setArchived.mutate(true)),
      },
    isOwner &&
      club.state === 'archived' && {
        icon: ArchiveRestore,
        label: t('reopen'),
        onPress: () => setArchived.mutate(false),
      },
    !isOwner && {
      icon: Flag,
      label: t('common:actions.report'),
      onPress: () =>
        navigation.navigate('Report', {targetType: 'club', targetId: club.id}),
    },
    club.viewerRole !== null && {
      icon: LogOut,
      label: t('leave.action'),
      isDestructive: true,
      onPress:
        isOwner && isActive
          ? confirmThen('transferFirst', openMembers)
          : confirmThen('leave', () => setMembership.mutate(false)),
    },
  ];
};

/** The share and menu buttons over a club's cover. */
export const ClubMenu = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation();
  const shareLink = useShareLink();
  const actions = useClubActions(club);
  const [menuProps, openMenu] = useSheet();
  return (
    <>
      <IconButton
        variant="overlay"
        icon={Share}
        label={t('actions.share')}
        onPress={() => shareLink(`/clubs/${club.id}`)}
      />
      <IconButton
        variant="overlay"
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={openMenu}
      />
      <ActionSheet {...menuProps} title={club.name} actions={actions} />
    </>
  );
};
