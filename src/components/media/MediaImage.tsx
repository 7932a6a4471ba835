import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {resolveApiUrl} from '../../api/client';
import type {MediaObject} from '../../api/schema';
import {getCacheKey, refreshExpiredPath} from '../../api/signedPaths';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePlatform} from '../../services/context';
import {createStyles} from '../../theme';
import {Icon} from '../Icon';

interface MediaImageProps {
  /** A video shows its poster. An animation moves only as `display`. */
  media: MediaObject;
  variant?: 'thumbnail' | 'display';
  resizeMode?: 'cover' | 'contain';
  /** Without it the image is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export const MediaImage = ({
  media,
  variant = 'thumbnail',
  resizeMode = 'cover',
  label,
  style,
}: MediaImageProps) => {
  const styles = useStyles();
  const {CachedImage} = usePlatform().media;
  const isOnline = useIsOnline();
  const isFullSize = variant === 'display' && media.kind !== 'video';
  const path = isFullSize ? media.url : media.thumbnailUrl;
  // A new signature or a restored connection is a new attempt.
  const attemptKey = `${path} ${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, resizeMode === 'cover' && styles.filled, style]}>
      {path && failedAttemptKey !== attemptKey ? (
        <CachedImage
          uri={resolveApiUrl(path)}
          cacheKey={getCacheKey(path)}
          resizeMode={resizeMode}
          onError={() => {
            setFailedAttemptKey(attemptKey);
            refreshExpiredPath(path);
          }}
        />
      ) : (
        <Icon icon={ImageOff} size={18} color="textMuted" />
      )}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  filled: {backgroundColor: colors.fill},
}));
