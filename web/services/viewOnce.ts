import type {ViewOnceServices} from '../../src/services/viewOnce';

export const browserViewOnce: ViewOnceServices = {
  createTemporaryFile: async content => {
    const uri = URL.createObjectURL(content);
    return {
      uri,
      formPart: content,
      deleteFile: async () => URL.revokeObjectURL(uri),
    };
  },
};
