import {useIsFocused} from '@react-navigation/native';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {MediaObject} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/Icon';
import {MediaImage} from '../../../components/media/MediaImage';
import {MediaVideo} from '../../../components/media/MediaVideo';
import {MediaViewer} from '../../../components/media/MediaViewer';
import {PlayBadge} from '../../../components/media/PlayBadge';
import {createStyles, radii, spacing} from '../../../theme';
import {getAspectRatio} from '../../../utils/media';

const MIN_ASPECT_RATIO = 4 / 5;

interface PostVideoProps {
  media: MediaObject;
  isActive: boolean;
}

/** Plays once, muted, while active. Pressing it opens the viewer with sound. */
export const PostVideo = ({media, isActive}: PostVideoProps) => {
  const {t} = useTranslation('media');
  const styles = useStyles();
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
          <>
            <MediaVideo
              media={media}
              resizeMode="cover"
              isMuted
              onEnd={() => setHasEnded(true)}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.mutedBadge}>
              <Icon icon={VolumeX} size={16} color="onMedia" />
            </View>
          </>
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

const useStyles = createStyles(({colors}) => ({
  frame: {overflow: 'hidden', borderRadius: radii.control},
  mutedBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
