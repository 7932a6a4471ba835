import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {MediaObject} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {MediaImage} from '../../../components/media/MediaImage';
import {MediaVideo} from '../../../components/media/MediaVideo';
import {MediaViewer} from '../../../components/media/MediaViewer';
import {PlayBadge} from '../../../components/media/PlayBadge';
import {radii} from '../../../theme';
import {getAspectRatio} from '../../../utils/media';

const MIN_ASPECT_RATIO = 4 / 5;

interface PostVideoProps {
  media: MediaObject;
  isActive: boolean;
}

/** Plays once, muted, while active. Pressing it opens the viewer with sound. */
export const PostVideo = ({media, isActive}: PostVideoProps) => {
  const {t} = useTranslation('media');
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [hasEnded, setHasEnded] = useState(false);
  const isPlaying =
    isActive && isFocused && !isMotionReduced && !isViewerOpen && !hasEnded;
  const aspectRatio = Math.max(getAspectRatio(media), MIN_ASPECT_RATIO);

  return (
    <>
      <Touchable
        aria-label={t('video.play')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, {aspectRatio}]}>
        <MediaImage media={media} style={StyleSheet.absoluteFill} />
        {isPlaying ? (
          <MediaVideo
            media={media}
            resizeMode="cover"
            isMuted
            onEnd={() => setHasEnded(true)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <PlayBadge durationMs={media.durationMs} />
        )}
      </Touchable>
      {isViewerOpen && (
        <MediaViewer
          items={[media]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', borderRadius: radii.control},
});
