import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import type {ChatConversation} from '../../../api/schema';
import {showErrorToast, showToast} from '../../../components/feedback/toast';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {usePlatform} from '../../../services/context';
import {useAppDispatch} from '../../../store/hooks';
import {dequeueMessage, retryMessage} from '../../../store/sendQueueSlice';
import {formatDate, joinDetails} from '../../../utils/format';
import {isQueued, type ThreadMessage} from '../threadRows';

interface MessageMenuProps {
  message: ThreadMessage;
  conversation: ChatConversation;
  isOpen: boolean;
  onClose: () => void;
}

export const MessageMenu = ({
  message,
  conversation,
  ...sheetProps
}: MessageMenuProps) => {
  const {t} = useTranslation(['chats', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {device} = usePlatform();
  const {body, clientId} = message;

  const copyText = (text: string) =>
    device
      .copyText(text)
      .then(() => showToast(t('message.copied')), showErrorToast);

  return (
    <ActionSheet
      {...sheetProps}
      title={joinDetails(
        t(`kinds.${message.kind}`),
        formatDate(message.createdAt, 'time'),
      )}
      actions={[
        isQueued(message) &&
          message.errorCode !== undefined && {
            label: t('common:actions.retry'),
            icon: RotateCw,
            onPress: () => dispatch(retryMessage(clientId)),
          },
        typeof body === 'string' && {
          label: t('message.copy'),
          icon: Copy,
          onPress: () => copyText(body),
        },
        isQueued(message) && {
          label: t('message.discard'),
          icon: Trash,
          isDestructive: true,
          onPress: () => dispatch(dequeueMessage(clientId)),
        },
        !isQueued(message) &&
          message.senderId === conversation.peerId && {
            label: t('message.report'),
            icon: Flag,
            isDestructive: true,
            onPress: () =>
              navigation.navigate('Report', {
                targetType: 'message',
                targetId: message.id,
                userId: conversation.peer?.id,
              }),
          },
      ]}
    />
  );
};
