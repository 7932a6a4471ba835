import {useCallback, useEffect, useRef, useState} from 'react';
import {usePlatform} from '../../../services/context';
import type {VoicePlayback} from '../../../services/voice';
import {useIsOnScreen} from './useIsOnScreen';

let pauseActiveVoiceNote: (() => void) | undefined;

/** Only one voice note plays at a time, and none during a recording. */
export const pauseVoiceNotes = (): void => pauseActiveVoiceNote?.();

export const useVoicePlayback = (
  getUri: () => Promise<string>,
  onError: () => void,
) => {
  const {voice} = usePlatform();
  const isOnScreen = useIsOnScreen();
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  // A promise, so that a pause during loading still stops the sound.
  const playback = useRef<Promise<VoicePlayback | undefined> | null>(null);

  const pausePlayback = useCallback(() => {
    playback.current?.then(started => started?.stopPlayback());
    playback.current = null;
    setIsPlaying(false);
  }, []);

  const startPlayback = () => {
    pauseVoiceNotes();
    pauseActiveVoiceNote = pausePlayback;
    const onEnd = () => {
      pausePlayback();
      setPositionMs(0);
    };
    setIsPlaying(true);
    playback.current = getUri()
      .then(uri =>
        voice.startPlayback(uri, positionMs, {
          onProgress: setPositionMs,
          onEnd,
        }),
      )
      .catch(() => {
        pausePlayback();
        onError();
        return undefined;
      });
  };

  const seekTo = (newPositionMs: number) => {
    setPositionMs(newPositionMs);
    playback.current?.then(started => started?.seekTo(newPositionMs));
  };

  // The cleanup runs on unmount and when the thread leaves the screen.
  useEffect(() => pausePlayback, [isOnScreen, pausePlayback]);

  return {
    isPlaying,
    positionMs,
    togglePlayback: isPlaying ? pausePlayback : startPlayback,
    seekTo,
  };
};
