export const createFakeVoice = () => {
  const recording = {
    finishRecording: jest.fn(async () => ({
      uri: 'file:///recording.m4a',
      mimeType: 'audio/mp4',
    })),
    cancelRecording: jest.fn(async () => {}),
  };
  const playback = {
    seekTo: jest.fn(async () => {}),
    stopPlayback: jest.fn(async () => {}),
  };
  return {
    recording,
    playback,
    startRecording: jest.fn(async () => recording),
    startPlayback: jest.fn(async () => playback),
  };
};
