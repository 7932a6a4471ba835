import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import VideoCamera from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {TextField} from '../../components/inputs/TextField';
import {Screen} from '../../components/layout/Screen';
import {Row} from '../../components/layout/Stack';
import {UploadTile} from '../../components/media/UploadTile';
import {useMediaPicker} from '../../components/media/useMediaPicker';
import {Text} from '../../components/Text';
import type {LocalMedia} from '../../services/media';
import {radii} from '../../theme';
import {getAspectRatio} from '../../utils/media';
import {AudiencePicker} from './components/AudiencePicker';
import {DraftLength} from './components/DraftLength';
import {useComposer, type Composer} from './hooks/useComposer';

const MAX_MOMENT_SECONDS = 15;
const MAX_PREVIEW_HEIGHT = 440;

/** Never crops, so that the author sees everything that they are about to share. */
const getPreviewSize = (media: LocalMedia) => {
  const aspectRatio = getAspectRatio(media);
  return {aspectRatio, maxWidth: MAX_PREVIEW_HEIGHT * aspectRatio};
};

const MomentCapture = ({composer}: {composer: Composer}) => {
  const {t} = useTranslation(['feed', 'media']);
  const picker = useMediaPicker({
    kinds: ['image', 'video'],
    maxVideoSeconds: MAX_MOMENT_SECONDS,
    onPick: attachments => composer.updateDraft({attachments}),
  });
  return (
    <Screen
      variant="modal"
      title={t('moments.title')}
      footer={
        <>
          <Button
            icon={Camera}
            label={t('media:picker.takePhoto')}
            onPress={picker.openCamera}
          />
          {picker.openVideoRecorder && (
            <Button
              variant="secondary"
              icon={VideoCamera}
              label={t('media:picker.recordVideo')}
              onPress={picker.openVideoRecorder}
            />
          )}
          <Button
            variant="secondary"
            icon={Images}
            label={t('media:picker.library')}
            onPress={picker.openLibrary}
          />
        </>
      }>
      <EmptyState
        illustration="events"
        title={t('moments.introTitle')}
        body={t('moments.introBody')}
      />
      {picker.overlay}
    </Screen>
  );
};

const MomentComposerScreen = () => {
  const {t} = useTranslation('feed');
  const composer = useComposer('moment', {audience: 'friends'});
  const {draft, updateDraft} = composer;
  const media = draft.attachments.at(0);

  if (!media) {
    return <MomentCapture composer={composer} />;
  }
  return (
    <Screen
      variant="modal"
      title={t('moments.title')}
      footer={
        <>
          {composer.errorMessage && (
            <Notice tone="danger" body={composer.errorMessage} />
          )}
          <TextField
            isLabelHidden
            label={t('moments.caption')}
            readOnly={composer.isPublishing}
            value={draft.text}
            onChangeText={text => updateDraft({text})}
          />
          <DraftLength length={composer.textLength} />
          <Button
            label={t('moments.submit')}
            isDisabled={!composer.canPublish}
            isLoading={composer.isPublishing}
            onPress={composer.publishDraft}
          />
        </>
      }>
      <UploadTile
        media={media}
        upload={composer.uploads[media.id]}
        onRemove={() => composer.removeAttachment(media.id)}
        onRetry={() => composer.retryUpload(media)}
        style={[styles.preview, getPreviewSize(media)]}
      />
      <Row gap="sm" style={styles.audience}>
        <AudiencePicker
          kind="moment"
          target={draft.target}
          isReadOnly={composer.isPublishing}
          onChange={target => updateDraft({target})}
        />
        <Text variant="caption" color="textMuted" style={styles.readers}>
          {t(`readers.${draft.target.audience}`)}
        </Text>
      </Row>
    </Screen>
  );
};

const styles = StyleSheet.create({
  audience: {flexWrap: 'wrap'},
  readers: {flexShrink: 1},
  preview: {
    width: '100%',
    alignSelf: 'center',
    marginVertical: 'auto',
    borderRadius: radii.card,
  },
});

export default MomentComposerScreen;
