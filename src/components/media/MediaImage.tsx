import {Image, type ImageStyle, type StyleProp} from 'react-native';
import {resolveApiUrl} from '../../api/client';
import type {MediaObject} from '../../api/schema';

interface MediaImageProps {
  media: MediaObject;
  variant?: 'thumbnail' | 'display';
  resizeMode?: 'cover' | 'contain';
  /** Without it the image is decorative. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

export const MediaImage = ({
  media,
  variant = 'thumbnail',
  resizeMode,
  label,
  style,
}: MediaImageProps) => {
  const path = variant === 'thumbnail' ? media.thumbnailUrl : media.url;
  return (
    <Image
      source={{uri: resolveApiUrl(path ?? '')}}
      aria-label={label}
      resizeMode={resizeMode}
      style={style}
    />
  );
};
