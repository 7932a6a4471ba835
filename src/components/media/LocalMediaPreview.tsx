import ImageIcon from 'lucide-react-native/icons/image';
import VideoCamera from 'lucide-react-native/icons/video';
import {useEffect, useState} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {usePlatform} from '../../services/context';
import type {LocalMedia} from '../../services/media';
import {createStyles} from '../../theme';
import {Icon} from '../Icon';
import {DurationBadge} from './PlayBadge';

const useLocalUri = (id: string): string | undefined => {
  const {files} = usePlatform().media;
  const [uris, setUris] = useState<Partial<Record<string, string>>>({});
  useEffect(() => {
    files.getUri(id).then(
      uri => setUris({[id]: uri}),
      () => setUris({}),
    );
  }, [files, id]);
  return uris[id];
};

interface LocalMediaPreviewProps {
  media: LocalMedia;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** An icon stands in for a file that is gone or that this device cannot decode. */
export const LocalMediaPreview = ({
  media,
  resizeMode = 'cover',
  style,
}: LocalMediaPreviewProps) => {
  const styles = useStyles();
  const {Video} = usePlatform().media;
  const uri = useLocalUri(media.id);
  const isVideo = media.kind === 'video';
  const layerProps = {resizeMode, style: StyleSheet.absoluteFill};
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon icon={isVideo ? VideoCamera : ImageIcon} color="textMuted" />
      {uri && isVideo && <Video uri={uri} isPaused isMuted {...layerProps} />}
      {uri && !isVideo && <Image source={{uri}} {...layerProps} />}
      {isVideo && <DurationBadge durationMs={media.durationMs} />}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
