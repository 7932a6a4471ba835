import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {Image, StyleSheet} from 'react-native';
import {Camera, CameraType, type CameraApi} from 'react-native-camera-kit';
import type {CameraPreviewProps, CameraProblem} from '../../media';
import {requestCameraPermission} from './cameraPermission';

export const CameraPreview = ({
  ref,
  facing,
  onReady,
  onProblem,
}: CameraPreviewProps) => {
  const camera = useRef<CameraApi>(null);
  const [isGranted, setIsGranted] = useState(false);

  const applyPermission = useEffectEvent(
    (permission: CameraProblem | 'granted') => {
      if (permission === 'granted') {
        setIsGranted(true);
        onReady();
      } else {
        onProblem(permission);
      }
    },
  );

  useEffect(() => {
    requestCameraPermission().then(permission => applyPermission(permission));
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!camera.current) {
        throw new Error('takePhoto was called before the camera was ready');
      }
      const {uri} = await camera.current.capture();
      // `capture` reports the preview's size on Android and the unrotated size on iOS.
      const {width, height} = await Image.getSize(uri);
      return {uri, width, height, mimeType: 'image/jpeg'};
    },
  }));

  return isGranted ? (
    <Camera
      ref={camera}
      cameraType={facing === 'front' ? CameraType.Front : CameraType.Back}
      flashMode="auto"
      resizeMode="contain"
      onError={() => onProblem('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
};
