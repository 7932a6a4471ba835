import type {VoiceServices} from '../../../src/services/voice';

const METERING_INTERVAL_MS = 100;

const requestMicrophone = async (): Promise<MediaStream | null> => {
  try {
    return await navigator.mediaDevices.getUserMedia({audio: true});
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
};

/** Returns the function that stops metering. */
const startMetering = (
  stream: MediaStream,
  onLevel: (level: number) => void,
): (() => void) => {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const peak = Math.min(1, Math.max(...samples.map(Math.abs)));
    onLevel(100 * Math.sqrt(peak));
  }, METERING_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    context.close();
  };
};

export const startRecording: VoiceServices['startRecording'] =
  async onLevel => {
    const stream = await requestMicrophone();
    if (!stream) {
      return null;
    }
    const recorder = new MediaRecorder(stream);
    // Without a timeslice, the whole recording arrives in one event.
    const content = new Promise<Blob>(resolve => {
      recorder.ondataavailable = event => resolve(event.data);
    });
    recorder.start();
    const stopMetering = startMetering(stream, onLevel);

    const stopRecorder = () => {
      stopMetering();
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
    };
    return {
      finishRecording: async () => {
        stopRecorder();
        const blob = await content;
        return {uri: URL.createObjectURL(blob), mimeType: blob.type};
      },
      cancelRecording: async () => stopRecorder(),
    };
  };
