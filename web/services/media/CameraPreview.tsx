import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import type {
  CameraFacing,
  CameraPreviewProps,
} from '../../../src/services/media';
import {captureRegion} from './canvas';
import {FILL_STYLE} from './fillStyle';

const FACING_MODES = {front: 'user', back: 'environment'};
const MIRRORED_STYLE = {...FILL_STYLE, transform: 'scaleX(-1)'};

const openStream = async (facing: CameraFacing): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({
    video: {facingMode: FACING_MODES[facing], width: {ideal: 1920}},
  });

const stopStream = (stream: MediaStream): void =>
  stream.getTracks().forEach(track => track.stop());

export const CameraPreview = ({
  ref,
  facing,
  onReady,
  onProblem,
}: CameraPreviewProps) => {
  const video = useRef<HTMLVideoElement>(null);

  const reportError = useEffectEvent((error: Error) =>
    onProblem(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
  );

  useEffect(() => {
    const pendingStream = openStream(facing);
    pendingStream.then(
      stream => video.current && (video.current.srcObject = stream),
      error => reportError(error),
    );
    return () => {
      pendingStream.then(stopStream, () => {});
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!video.current) {
        throw new Error('takePhoto was called before the camera was ready');
      }
      const {videoWidth: width, videoHeight: height} = video.current;
      return captureRegion(video.current, {x: 0, y: 0, width, height});
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={onReady}
      style={facing === 'front' ? MIRRORED_STYLE : FILL_STYLE}
    />
  );
};
