export const createFakeViewOnce = () => {
  const file = {
    uri: 'file:///view-once.webp',
    formPart: {uri: 'file:///view-once.webp', name: 'a', type: 'image/webp'},
    deleteFile: jest.fn(async () => {}),
  };
  return {
    file,
    createTemporaryFile: jest.fn(async () => file),
    setScreenCaptureBlocked: jest.fn(async () => {}),
  };
};
