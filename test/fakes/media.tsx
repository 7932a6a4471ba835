export const createFakeMedia = () => ({
  clearLocalMedia: jest.fn(async () => {}),
});
