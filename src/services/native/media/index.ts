import type {MediaServices} from '../../media';

export const nativeMedia: MediaServices = {clearLocalMedia: async () => {}};
