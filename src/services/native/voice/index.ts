import type {VoiceServices} from '../../voice';
import {startPlayback} from './playback';
import {startRecording} from './recording';

export const nativeVoice: VoiceServices = {startRecording, startPlayback};
