import type {MediaServices} from '../../../src/services/media';

export const browserMedia: MediaServices = {clearLocalMedia: async () => {}};
