import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import type {VideoProps} from '../../../src/services/media';
import {FILL_STYLE} from './fillStyle';

const startPlayback = async (video: HTMLVideoElement): Promise<void> => {
  try {
    await video.play();
  } catch (error) {
    // Without a recent tap a browser plays only muted video. Other failures
    // are an interruption by pause() or reach the element's error event.
    if ((error as DOMException).name === 'NotAllowedError' && !video.muted) {
      video.muted = true;
      await startPlayback(video);
    }
  }
};

export const Video = ({
  uri,
  resizeMode = 'contain',
  isPaused = false,
  isMuted = false,
  hasControls = false,
  onProgress,
  onEnd,
  onError,
  style,
}: VideoProps) => {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      video.current?.pause();
    } else if (video.current) {
      startPlayback(video.current);
    }
  }, [isPaused, uri]);

  const videoStyle = {...FILL_STYLE, objectFit: resizeMode};
  return (
    <View style={style}>
      <video
        ref={video}
        src={uri}
        muted={isMuted}
        controls={hasControls}
        controlsList="nodownload"
        playsInline
        disablePictureInPicture
        disableRemotePlayback
        onTimeUpdate={({currentTarget}) =>
          onProgress?.(currentTarget.currentTime * 1000)
        }
        onEnded={() => onEnd?.()}
        onError={() => onError?.()}
        style={videoStyle}
      />
    </View>
  );
};
