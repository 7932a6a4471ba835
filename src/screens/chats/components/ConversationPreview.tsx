import Ban from 'lucide-react-native/icons/ban';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Mic from 'lucide-react-native/icons/mic';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ChatConversation} from '../../../api/schema';
import {Icon, type IconComponent} from '../../../components/Icon';
import {Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {i18n} from '../../../i18n';
import {useAppSelector} from '../../../store/hooks';
import {useFontScale} from '../../../theme/fontScale';
import {formatDuration, joinDetails} from '../../../utils/format';
import {useIsPeerTyping} from '../hooks/useTyping';
import {getDeliveryStatus, isQueued, type ThreadMessage} from '../threadRows';
import {DeliveryIcon} from './DeliveryIcon';

const KIND_ICONS = {image: ImageIcon, video: Video, gif: ImagePlay, voice: Mic};
const STATUS_COLORS = {
  pending: 'textMuted',
  sent: 'textMuted',
  read: 'accent',
  failed: 'danger',
} as const;

const describeMessage = (
  message: ThreadMessage,
): {text: string; icon?: IconComponent} => {
  const {kind} = message;
  if (!isQueued(message) && message.state === 'removed') {
    return {text: i18n.t('chats:message.removed'), icon: Ban};
  }
  if (kind === 'text') {
    return {text: message.body ?? ''};
  }
  if (message.disappearing) {
    const key = kind === 'video' ? 'video' : 'image';
    return {text: i18n.t(`chats:disappearing.${key}`), icon: Timer};
  }
  const media = isQueued(message) ? message.localMedia : message.media;
  const durationMs = kind === 'voice' && media?.durationMs;
  return {
    text: joinDetails(
      i18n.t(`chats:kinds.${kind}`),
      durationMs ? formatDuration(durationMs) : null,
    ),
    icon: KIND_ICONS[kind],
  };
};

export const ConversationPreview = ({
  conversation,
}: {
  conversation: ChatConversation;
}) => {
  const {t} = useTranslation('chats');
  const fontScale = useFontScale();
  const isTyping = useIsPeerTyping(conversation.id);
  const queuedMessage = useAppSelector(state =>
    state.sendQueue.messages
      .filter(message => message.conversationId === conversation.id)
      .at(-1),
  );
  const draftText = useAppSelector(state =>
    state.sendQueue.drafts[conversation.id]?.text.trim(),
  );
  const isUnread = conversation.unreadCount > 0;
  const message = queuedMessage ?? conversation.lastMessage;

  if (isTyping || !message) {
    return (
      <Text color="accent" style={styles.text}>
        {isTyping && t('typing')}
      </Text>
    );
  }
  if (draftText && !isUnread) {
    return (
      <Row gap="xs" isFlexible>
        <Text color="accent" weight="semibold" style={styles.label}>
          {t('draft')}
        </Text>
        <Text color="textMuted" numberOfLines={1} style={styles.text}>
          {draftText}
        </Text>
      </Row>
    );
  }
  const {text, icon} = describeMessage(message);
  const status = getDeliveryStatus(message, conversation);
  const color = isUnread ? 'text' : 'textMuted';
  return (
    <Row gap="xs" isFlexible>
      {status && (
        <DeliveryIcon status={status} size={15} color={STATUS_COLORS[status]} />
      )}
      {icon && <Icon icon={icon} size={15 * fontScale} color={color} />}
      <Text
        color={color}
        weight={isUnread ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.text}>
        {text}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  text: {flex: 1, fontSize: 14},
  label: {fontSize: 14},
});
