import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {useDeleteConversation, useMuteConversation} from '../../../api/chats';
import type {ChatConversation, UserSummary} from '../../../api/schema';
import {confirmAction} from '../../../components/feedback/confirm';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useAppDispatch} from '../../../store/hooks';
import {discardUnsentMessages} from '../../../store/sendQueueSlice';
import {useConfirmBlock} from '../../profile/hooks/useConfirmBlock';
import {useMessageDraft} from '../hooks/useMessageDraft';
import {getPeerName} from '../labels';

interface ConversationMenuProps {
  conversation: ChatConversation;
  isOpen: boolean;
  onClose: () => void;
  /** Called once a deletion or a block has taken the thread off the list. */
  onRemoved?: () => void;
}

export const ConversationMenu = ({
  conversation,
  onRemoved,
  ...sheetProps
}: ConversationMenuProps) => {
  const {t} = useTranslation(['chats', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmBlock = useConfirmBlock();
  const {id, peer, isMuted} = conversation;
  const {discardDraft} = useMessageDraft(id);
  const muteConversation = useMuteConversation(id);
  const deleteConversation = useDeleteConversation(id);

  const finishRemoval = () => {
    dispatch(discardUnsentMessages(id));
    discardDraft();
    onRemoved?.();
  };

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t('menu.deleteTitle'),
      body: t('menu.deleteBody'),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed) {
      deleteConversation.mutate(undefined, {onSuccess: finishRemoval});
    }
  };

  const buildPeerActions = (user: UserSummary) => [
    {
      label: t('menu.viewProfile'),
      icon: UserRound,
      onPress: () => navigation.navigate('Profile', {userId: user.id}),
    },
    {
      label: t(isMuted ? 'menu.unmute' : 'menu.mute'),
      icon: isMuted ? Bell : BellOff,
      onPress: () => muteConversation.mutate({isMuted: !isMuted}),
    },
    {
      label: t('common:actions.report'),
      icon: Flag,
      onPress: () =>
        navigation.navigate('Report', {
          targetType: 'user',
          targetId: user.id,
          userId: user.id,
        }),
    },
    {
      label: t('menu.block'),
      icon: Ban,
      isDestructive: true,
      onPress: async () => (await confirmBlock(user)) && finishRemoval(),
    },
  ];

  return (
    <ActionSheet
      {...sheetProps}
      title={getPeerName(conversation)}
      actions={[
        ...(peer ? buildPeerActions(peer) : []),
        {
          label: t('menu.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
};
