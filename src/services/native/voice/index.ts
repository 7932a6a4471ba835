import type {VoiceServices} from '../../voice';

export const nativeVoice: VoiceServices = {};
