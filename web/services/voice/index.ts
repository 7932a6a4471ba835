import type {VoiceServices} from '../../../src/services/voice';

export const browserVoice: VoiceServices = {};
