import {StyleSheet} from 'react-native';
import FastImage from 'react-native-fast-image';
import type {CachedImageProps} from '../../media';

export const CachedImage = ({
  uri,
  cacheKey,
  resizeMode,
  onError,
}: CachedImageProps) => (
  <FastImage
    source={{uri, cacheKey}}
    recyclingKey={cacheKey}
    resizeMode={resizeMode}
    onError={onError}
    style={StyleSheet.absoluteFill}
  />
);
