import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {usePlatform} from '../../services/context';
import type {
  CameraFacing,
  CameraHandle,
  CameraProblem,
  MediaSource,
} from '../../services/media';
import {createStyles, radii, sizes, spacing} from '../../theme';
import {Button} from '../buttons/Button';
import {IconButton} from '../buttons/IconButton';
import {Touchable} from '../buttons/Touchable';
import {EmptyState} from '../feedback/EmptyState';
import {Column, Row} from '../layout/Stack';
import {MediaModal} from './MediaModal';

const CameraProblemState = ({problem}: {problem: CameraProblem}) => {
  const {t} = useTranslation(['media', 'common']);
  const {openSystemSettings} = usePlatform().device;
  const action =
    problem === 'denied' && openSystemSettings
      ? {label: t('common:actions.openSettings'), onPress: openSystemSettings}
      : undefined;
  return (
    <EmptyState
      icon={CameraOff}
      title={t(`camera.${problem}.title`)}
      body={t(`camera.${problem}.body`)}
      action={action}
    />
  );
};

interface ViewfinderProps {
  initialFacing: CameraFacing;
  onCapture: (source: MediaSource) => void;
  onProblem: (problem: CameraProblem) => void;
}

const Viewfinder = ({initialFacing, onCapture, onProblem}: ViewfinderProps) => {
  const {t} = useTranslation('media');
  const styles = useStyles();
  const {CameraPreview} = usePlatform().media;
  const camera = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState(initialFacing);
  const [isReady, setIsReady] = useState(false);
  const [photo, setPhoto] = useState<MediaSource>();

  const takePhoto = async () => {
    setIsReady(false);
    try {
      setPhoto(await camera.current?.takePhoto());
      setIsReady(true);
    } catch {
      onProblem('unavailable');
    }
  };

  return (
    <>
      <Column isFlexible>
        <CameraPreview
          ref={camera}
          facing={facing}
          onReady={() => setIsReady(true)}
          onProblem={onProblem}
        />
        {photo && (
          <Image
            source={{uri: photo.uri}}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
        )}
      </Column>
      {photo ? (
        <Row gap="md" style={styles.controls}>
          <Button
            variant="secondary"
            label={t('camera.retake')}
            onPress={() => setPhoto(undefined)}
            style={styles.choice}
          />
          <Button
            label={t('camera.usePhoto')}
            onPress={() => onCapture(photo)}
            style={styles.choice}
          />
        </Row>
      ) : (
        <Row style={styles.controls}>
          <View style={styles.spacer} />
          <Touchable
            aria-label={t('picker.takePhoto')}
            haptic="impact"
            disabled={!isReady}
            onPress={takePhoto}
            style={[styles.shutter, !isReady && styles.disabled]}>
            <View style={styles.shutterCore} />
          </Touchable>
          <IconButton
            icon={SwitchCamera}
            label={t('camera.switch')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Row>
      )}
    </>
  );
};

interface CameraModalProps extends Omit<ViewfinderProps, 'onProblem'> {
  /** Opens on the explanation of a problem that is already known. */
  initialProblem?: CameraProblem;
  onClose: () => void;
}

export const CameraModal = ({
  initialProblem,
  onClose,
  ...viewfinderProps
}: CameraModalProps) => {
  const {t} = useTranslation('media');
  const [problem, setProblem] = useState(initialProblem);
  return (
    <MediaModal title={t('camera.title')} onClose={onClose}>
      {problem ? (
        <CameraProblemState problem={problem} />
      ) : (
        <Viewfinder {...viewfinderProps} onProblem={setProblem} />
      )}
    </MediaModal>
  );
};

const useStyles = createStyles(({colors}) => ({
  photo: {backgroundColor: colors.mediaBackdrop},
  controls: {
    alignSelf: 'center',
    justifyContent: 'space-around',
    width: '100%',
    maxWidth: 420,
    minHeight: 124,
    padding: spacing.lg,
  },
  choice: {flex: 1},
  spacer: {width: sizes.touchTarget},
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.brand,
  },
  shutterCore: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
  },
  disabled: {opacity: 0.45},
}));
