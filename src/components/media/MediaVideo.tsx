import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {resolveApiUrl} from '../../api/client';
import type {MediaObject} from '../../api/schema';
import {refreshExpiredPath} from '../../api/signedPaths';
import {usePlatform} from '../../services/context';
import type {VideoProps} from '../../services/media';
import {createStyles, spacing} from '../../theme';
import {Button} from '../buttons/Button';
import {Text} from '../Text';
import {MediaImage} from './MediaImage';

interface MediaVideoProps extends Omit<VideoProps, 'uri' | 'onError'> {
  media: MediaObject;
}

const SingleVideo = ({
  media,
  resizeMode = 'contain',
  style,
  ...videoProps
}: MediaVideoProps) => {
  const {t} = useTranslation(['media', 'common']);
  const styles = useStyles();
  const {Video} = usePlatform().media;
  // A refetch can change the signature, which must not restart playback.
  const [path, setPath] = useState(media.url);
  const [hasFailed, setHasFailed] = useState(false);

  const restartPlayback = () => {
    setPath(media.url);
    setHasFailed(false);
  };

  if (hasFailed && path !== media.url) {
    restartPlayback();
  }

  return (
    <View style={[styles.frame, style]}>
      <MediaImage
        media={media}
        resizeMode={resizeMode}
        style={StyleSheet.absoluteFill}
      />
      {path && !hasFailed ? (
        <Video
          {...videoProps}
          uri={resolveApiUrl(path)}
          resizeMode={resizeMode}
          onError={() => {
            setHasFailed(true);
            refreshExpiredPath(path);
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          <Text role="alert" color="onMedia" weight="semibold" align="center">
            {t('video.failed')}
          </Text>
          <Button
            isCompact
            label={t('common:actions.retry')}
            onPress={restartPlayback}
          />
        </View>
      )}
    </View>
  );
};

/** Plays at once over its poster, and recovers from an expired path. */
export const MediaVideo = (props: MediaVideoProps) => (
  <SingleVideo key={props.media.key} {...props} />
);

const useStyles = createStyles(({colors}) => ({
  frame: {overflow: 'hidden', backgroundColor: colors.mediaBackdrop},
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
}));
