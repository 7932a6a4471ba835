import {CachesDirectoryPath, unlink} from '@dr.pogodin/react-native-fs';
import {createSound} from 'react-native-nitro-sound';
import {v4 as createUuid} from 'uuid';
import type {VoiceServices} from '../../voice';
import {downloadToFile} from '../downloadToFile';

const PROGRESS_INTERVAL_SECONDS = 0.1;

/** A signed path has no extension, by which iOS chooses a decoder. */
const downloadAudio = async (url: string): Promise<string> => {
  const path = `${CachesDirectoryPath}/${createUuid()}.m4a`;
  const statusCode = await downloadToFile(url, path);
  if (statusCode !== 200) {
    throw new Error(`The audio download answered status ${statusCode}`);
  }
  return path;
};

export const startPlayback: VoiceServices['startPlayback'] = async (
  uri,
  startPositionMs,
  {onProgress, onEnd},
) => {
  const downloadedPath = uri.startsWith('http')
    ? await downloadAudio(uri)
    : null;
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  sound.addPlayBackListener(({currentPosition}) => onProgress(currentPosition));
  sound.addPlaybackEndListener(() => onEnd());
  await sound.startPlayer(downloadedPath ?? uri);
  await sound.seekToPlayer(startPositionMs);

  return {
    seekTo: async positionMs => {
      await sound.seekToPlayer(positionMs);
    },
    stopPlayback: async () => {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
      if (downloadedPath) {
        await unlink(downloadedPath);
      }
    },
  };
};
