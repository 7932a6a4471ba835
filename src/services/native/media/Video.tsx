import NativeVideo from 'react-native-video';
import type {VideoProps} from '../../media';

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
}: VideoProps) => (
  <NativeVideo
    source={{uri}}
    resizeMode={resizeMode}
    paused={isPaused}
    muted={isMuted}
    controls={hasControls}
    // A muted preview must not interrupt the member's music.
    disableFocus={isMuted}
    mixWithOthers={isMuted ? 'mix' : 'inherit'}
    // Sound plays past the silent switch only in a player that the member started.
    ignoreSilentSwitch={hasControls ? 'ignore' : 'obey'}
    allowsExternalPlayback={false}
    onProgress={({currentTime}) => onProgress?.(currentTime * 1000)}
    onEnd={onEnd}
    onError={() => onError?.()}
    style={style}
  />
);
