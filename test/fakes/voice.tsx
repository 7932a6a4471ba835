export const createFakeVoice = () => ({});
