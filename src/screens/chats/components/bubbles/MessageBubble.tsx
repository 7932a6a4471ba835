import Ban from 'lucide-react-native/icons/ban';
import ImageOff from 'lucide-react-native/icons/image-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../../../utils/format';
import {isQueued} from '../../threadRows';
import type {BubbleProps} from './Bubble';
import {DisappearingBubble} from './DisappearingBubble';
import {MediaBubble} from './MediaBubble';
import {PlaceholderBubble} from './PlaceholderBubble';
import {TextBubble} from './TextBubble';
import {VoiceBubble} from './VoiceBubble';

/** Chooses the bubble for the message's state and kind. */
export const MessageBubble = (props: BubbleProps) => {
  const {t} = useTranslation(['chats', 'moderation']);
  const {message} = props;
  const stored = isQueued(message) ? null : message;

  if (stored?.state === 'removed') {
    const reason = stored.removalReason;
    const label = joinDetails(
      t('message.removed'),
      reason && t(`moderation:reasons.${reason}`),
    );
    return <PlaceholderBubble {...props} icon={Ban} label={label} />;
  }
  if (stored?.state === 'expired') {
    const label = t('disappearing.expired');
    return <PlaceholderBubble {...props} icon={TimerOff} label={label} />;
  }
  if (message.disappearing) {
    return <DisappearingBubble {...props} />;
  }
  if (message.kind === 'text') {
    return <TextBubble {...props} />;
  }
  if (stored && !stored.media) {
    const label = t('message.mediaDeleted');
    return <PlaceholderBubble {...props} icon={ImageOff} label={label} />;
  }
  return message.kind === 'voice' ? (
    <VoiceBubble {...props} />
  ) : (
    <MediaBubble {...props} />
  );
};
