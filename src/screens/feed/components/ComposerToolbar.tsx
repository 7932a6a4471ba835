import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import VideoCamera from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {showToast} from '../../../components/feedback/toast';
import {Row} from '../../../components/layout/Stack';
import {useMediaPicker} from '../../../components/media/useMediaPicker';
import type {LocalMedia} from '../../../services/media';
import {spacing} from '../../../theme';
import type {Composer} from '../hooks/useComposer';

const MAX_PHOTO_COUNT = 10;

const isVideo = (media: LocalMedia): boolean => media.kind === 'video';

export const ComposerToolbar = ({composer}: {composer: Composer}) => {
  const {t} = useTranslation(['feed', 'media']);
  const {attachments} = composer.draft;
  const isFull =
    attachments.length >= MAX_PHOTO_COUNT || attachments.some(isVideo);
  const isDisabled = isFull || composer.isPublishing;

  const addAttachments = (picked: LocalMedia[]) => {
    const combined = [...composer.getLatestDraft().attachments, ...picked];
    const accepted =
      combined[0]?.kind === 'video'
        ? combined.slice(0, 1)
        : combined.filter(media => !isVideo(media)).slice(0, MAX_PHOTO_COUNT);
    composer.updateDraft({attachments: accepted});
    const refused = picked.filter(media => !accepted.includes(media));
    refused.forEach(media => composer.removeAttachment(media.id));
    if (refused.length > 0) {
      showToast(t('composer.mediaLimit'), 'error');
    }
  };

  const picker = useMediaPicker({
    kinds: attachments.length
      ? ['image', 'animation']
      : ['image', 'animation', 'video'],
    maxCount: MAX_PHOTO_COUNT - attachments.length,
    onPick: addAttachments,
  });

  return (
    <Row style={styles.toolbar}>
      <IconButton
        icon={Images}
        label={t('composer.addMedia')}
        color="accent"
        isDisabled={isDisabled}
        onPress={picker.openLibrary}
      />
      <IconButton
        icon={Camera}
        label={t('media:picker.takePhoto')}
        color="accent"
        isDisabled={isDisabled}
        onPress={picker.openCamera}
      />
      {picker.openVideoRecorder && (
        <IconButton
          icon={VideoCamera}
          label={t('media:picker.recordVideo')}
          color="accent"
          isDisabled={isDisabled}
          onPress={picker.openVideoRecorder}
        />
      )}
      <Button
        label={t('composer.submit')}
        isDisabled={!composer.canPublish}
        isLoading={composer.isPublishing}
        onPress={composer.publishDraft}
        style={styles.submit}
      />
      {picker.overlay}
    </Row>
  );
};

const styles = StyleSheet.create({
  toolbar: {marginLeft: -spacing.sm},
  submit: {minWidth: 120, flexShrink: 1, marginLeft: 'auto'},
});
