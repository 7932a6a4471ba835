import {CachesDirectoryPath, unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {v4 as createUuid} from 'uuid';
import type {VoiceServices} from '../../voice';

const METERING_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -50;
const AUDIO_SETTINGS: AudioSet = {
  AVFormatIDKeyIOS: 'aac',
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

const requestMicrophone = async (): Promise<boolean> => {
  const permission =
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.ANDROID.RECORD_AUDIO;
  return (await request(permission)) === RESULTS.GRANTED;
};

const convertToLevel = (decibels = SILENCE_DECIBELS): number =>
  Math.min(100, Math.max(0, 100 * (1 - decibels / SILENCE_DECIBELS)));

export const startRecording: VoiceServices['startRecording'] =
  async onLevel => {
    if (!(await requestMicrophone())) {
      return null;
    }
    const path = `${CachesDirectoryPath}/${createUuid()}.m4a`;
    const sound = createSound();
    sound.setSubscriptionDuration(METERING_INTERVAL_SECONDS);
    sound.addRecordBackListener(({currentMetering}) =>
      onLevel(convertToLevel(currentMetering)),
    );
    await sound.startRecorder(path, AUDIO_SETTINGS, true);

    const stopRecorder = async () => {
      sound.removeRecordBackListener();
      await sound.stopRecorder();
    };
    return {
      finishRecording: async () => {
        await stopRecorder();
        return {uri: `file://${path}`, mimeType: 'audio/mp4'};
      },
      cancelRecording: async () => {
        // Android fails to stop a recorder that has no samples yet.
        await stopRecorder().finally(() => unlink(path));
      },
    };
  };
