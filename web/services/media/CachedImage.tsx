import {useEffect, useEffectEvent, useState} from 'react';
import type {CachedImageProps} from '../../../src/services/media';
import {FILL_STYLE} from './fillStyle';
import {getLoadedImage, loadImage} from './imageCache';

const SingleImage = ({
  uri,
  cacheKey,
  resizeMode,
  onError,
}: CachedImageProps) => {
  const [objectUrl, setObjectUrl] = useState(() => getLoadedImage(cacheKey));
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    if (!objectUrl) {
      loadImage(uri, cacheKey).then(
        setObjectUrl,
        () => isCurrent && reportError(),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [uri, cacheKey, objectUrl]);

  const style = {...FILL_STYLE, objectFit: resizeMode};
  return objectUrl ? (
    <img src={objectUrl} alt="" draggable={false} style={style} />
  ) : null;
};

/** The key keeps a recycled list row from showing its previous image. */
export const CachedImage = (props: CachedImageProps) => (
  <SingleImage key={props.cacheKey} {...props} />
);
