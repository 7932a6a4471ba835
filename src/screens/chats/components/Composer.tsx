import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ChatConversation} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {Entrance} from '../../../components/feedback/Entrance';
import {Row} from '../../../components/layout/Stack';
import {useMediaPicker} from '../../../components/media/useMediaPicker';
import {useSheet} from '../../../components/sheets/useSheet';
import {usePlatform} from '../../../services/context';
import {useAppDispatch} from '../../../store/hooks';
import {enqueueMessage} from '../../../store/sendQueueSlice';
import {createStyles, spacing} from '../../../theme';
import {useMessageDraft} from '../hooks/useMessageDraft';
import {useTypingSignal} from '../hooks/useTyping';
import {useVoiceRecorder} from '../hooks/useVoiceRecorder';
import {AttachmentSheet, type AttachmentSource} from './AttachmentSheet';
import {AttachmentTray} from './AttachmentTray';
import {ComposerNotice} from './ComposerNotice';
import {MessageInput} from './MessageInput';
import {RecordingBar} from './RecordingBar';

const MAX_PICKED_COUNT = 10;

export const Composer = ({conversation}: {conversation: ChatConversation}) => {
  const {t} = useTranslation('chats');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {device} = usePlatform();
  const {draft, isEmpty, isTooLong, updateDraft, removeAttachment, sendDraft} =
    useMessageDraft(conversation.id);
  const signalTyping = useTypingSignal(conversation.id);
  const [sheetProps, openSheet] = useSheet();
  const recorder = useVoiceRecorder(localMedia =>
    dispatch(enqueueMessage(conversation.id, {kind: 'voice', localMedia})),
  );
  const picker = useMediaPicker({
    kinds: ['image', 'animation', 'video'],
    maxCount: MAX_PICKED_COUNT,
    onPick: picked =>
      updateDraft({attachments: [...draft.attachments, ...picked]}),
  });
  const isDisabled = conversation.sendRefusal === 'member_unavailable';
  const canSend = !isDisabled && !isEmpty && !isTooLong;
  const primaryLabel = t(isEmpty ? 'voice.record' : 'composer.send');

  const pickAttachment = (source: AttachmentSource) => {
    if (source === 'viewOnce' || draft.attachments.length === 0) {
      updateDraft({disappearing: source === 'viewOnce'});
    }
    if (source === 'camera') {
      picker.openCamera();
    } else if (source === 'video') {
      picker.openVideoRecorder?.();
    } else {
      picker.openLibrary(source === 'gif' ? ['animation'] : undefined);
    }
  };

  const pressPrimaryButton = () => {
    device.triggerHaptic?.(isEmpty ? 'impact' : 'selection');
    return isEmpty ? recorder.startRecording() : sendDraft();
  };

  if (recorder.status === 'recording' || recorder.status === 'stopped') {
    return (
      <View style={styles.composer}>
        <Entrance effect="fade">
          <RecordingBar recorder={recorder} />
        </Entrance>
      </View>
    );
  }
  return (
    <View style={styles.composer}>
      <ComposerNotice
        conversation={conversation}
        isTooLong={isTooLong}
        isMicrophoneDenied={recorder.status === 'denied' && isEmpty}
      />
      {draft.attachments.length > 0 && (
        <AttachmentTray
          draft={draft}
          onRemove={removeAttachment}
          onDisappearingChange={disappearing => updateDraft({disappearing})}
        />
      )}
      <View style={styles.controls}>
        <IconButton
          icon={Plus}
          color="accent"
          label={t('composer.attach')}
          isDisabled={isDisabled}
          onPress={openSheet}
        />
        <Row isFlexible style={styles.input}>
          <MessageInput
            text={draft.text}
            isDisabled={isDisabled}
            onChangeText={text => {
              updateDraft({text});
              signalTyping();
            }}
            onSubmit={() => canSend && sendDraft()}>
            {draft.text === '' && (
              <IconButton
                icon={Camera}
                size={21}
                color="textMuted"
                label={t('sources.camera')}
                isDisabled={isDisabled}
                onPress={() => pickAttachment('camera')}
              />
            )}
          </MessageInput>
        </Row>
        <Entrance effect="zoom" replayKey={primaryLabel}>
          <IconButton
            variant="primary"
            icon={isEmpty ? Mic : SendHorizontal}
            label={primaryLabel}
            isDisabled={
              isDisabled || isTooLong || recorder.status === 'starting'
            }
            onPress={pressPrimaryButton}
          />
        </Entrance>
      </View>
      <AttachmentSheet
        {...sheetProps}
        canRecordVideo={picker.openVideoRecorder !== undefined}
        onChoose={pickAttachment}
      />
      {picker.overlay}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  input: {marginRight: spacing.sm},
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginLeft: -spacing.sm,
  },
}));
