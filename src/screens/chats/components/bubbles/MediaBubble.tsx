import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LocalMediaPreview} from '../../../../components/media/LocalMediaPreview';
import {MediaImage} from '../../../../components/media/MediaImage';
import {MediaViewer} from '../../../../components/media/MediaViewer';
import {PlayBadge} from '../../../../components/media/PlayBadge';
import {UploadProgress} from '../../../../components/media/UploadProgress';
import {createStyles, radii, spacing} from '../../../../theme';
import {getAspectRatio} from '../../../../utils/media';
import {isQueued} from '../../threadRows';
import {Bubble, type BubbleProps} from './Bubble';
import {MessageMeta} from './MessageMeta';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.8;

export const MediaBubble = (props: BubbleProps) => {
  const {t} = useTranslation('chats');
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const {message} = props;
  const queued = isQueued(message) ? message : null;
  const media = isQueued(message) ? null : message.media;
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(
      MIN_ASPECT_RATIO,
      getAspectRatio(media ?? queued?.localMedia ?? {}),
    ),
  );

  return (
    <>
      <Bubble
        {...props}
        onPress={media ? () => setIsViewerOpen(true) : undefined}
        style={[styles.bubble, {aspectRatio}]}>
        {media && (
          <MediaImage
            media={media}
            variant={media.kind === 'animation' ? 'display' : 'thumbnail'}
            label={t(`kinds.${message.kind}`)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {queued?.localMedia && (
          <LocalMediaPreview
            media={queued.localMedia}
            style={StyleSheet.absoluteFill}
          />
        )}
        {media?.kind === 'video' && <PlayBadge durationMs={media.durationMs} />}
        {queued?.uploadProgress !== undefined && !queued.errorCode && (
          <View style={styles.disc}>
            <UploadProgress progress={queued.uploadProgress} />
          </View>
        )}
        <View style={styles.meta}>
          <MessageMeta {...props} color="onMedia" />
        </View>
      </Bubble>
      {media && isViewerOpen && (
        <MediaViewer items={[media]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
};

const useStyles = createStyles(({colors}) => ({
  bubble: {
    width: 236,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  disc: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  meta: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
