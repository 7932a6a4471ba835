import type {VoiceServices} from '../../../src/services/voice';
import {startRecording} from './recording';

const startPlayback: VoiceServices['startPlayback'] = async (
  uri,
  startPositionMs,
  {onProgress, onEnd},
) => {
  const audio = new Audio(uri);
  audio.currentTime = startPositionMs / 1000;
  audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
  audio.onended = () => onEnd();
  await audio.play();

  return {
    seekTo: async positionMs => {
      audio.currentTime = positionMs / 1000;
    },
    stopPlayback: async () => {
      audio.ontimeupdate = audio.onended = null;
      audio.pause();
    },
  };
};

export const browserVoice: VoiceServices = {startRecording, startPlayback};
