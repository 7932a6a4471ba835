import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import {useTranslation} from 'react-i18next';
import type {ChatConversation} from '../../../api/schema';
import {Notice} from '../../../components/feedback/Notice';
import {usePlatform} from '../../../services/context';
import {MAX_MESSAGE_LENGTH} from '../hooks/useMessageDraft';

interface ComposerNoticeProps {
  conversation: ChatConversation;
  isTooLong: boolean;
  isMicrophoneDenied: boolean;
}

/** The most pressing obstacle to the conversation, if there is one. */
export const ComposerNotice = ({
  conversation: {sendRefusal, acceptsReply},
  isTooLong,
  isMicrophoneDenied,
}: ComposerNoticeProps) => {
  const {t} = useTranslation(['chats', 'common']);
  const navigation = useNavigation();
  const {openSystemSettings} = usePlatform().device;

  if (sendRefusal === 'member_unavailable') {
    return <Notice icon={Ban} body={t('composer.unavailable')} />;
  }
  if (isTooLong) {
    const body = t('common:validation.tooLong', {max: MAX_MESSAGE_LENGTH});
    return <Notice tone="danger" body={body} />;
  }
  if (isMicrophoneDenied) {
    return (
      <Notice
        icon={MicOff}
        body={t('voice.permissionDenied')}
        action={
          openSystemSettings && {
            label: t('common:actions.openSettings'),
            onPress: openSystemSettings,
          }
        }
      />
    );
  }
  if (sendRefusal) {
    return <Notice icon={Lock} body={t(`errors.${sendRefusal}`)} />;
  }
  return acceptsReply ? null : (
    <Notice
      body={t('composer.replyRefused')}
      action={{
        label: t('composer.changePolicy'),
        onPress: () => navigation.navigate('Privacy'),
      }}
    />
  );
};
