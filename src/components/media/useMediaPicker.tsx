import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import VideoCamera from 'lucide-react-native/icons/video';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../services/context';
import type {
  CameraFacing,
  CameraProblem,
  LocalMedia,
  MediaSource,
  PickableKind,
} from '../../services/media';
import {MAX_VIDEO_SECONDS} from '../../utils/media';
import {showToast} from '../feedback/toast';
import {ActionSheet} from '../sheets/ActionSheet';
import {useSheet} from '../sheets/useSheet';
import {CameraModal} from './CameraModal';
import {importSelection} from './importSelection';
import {useLatestCallback} from './useLatestCallback';

interface MediaPickerOptions {
  kinds: PickableKind[];
  maxCount?: number;
  maxVideoSeconds?: number;
  /** Width divided by height. The member then picks one photo and crops it. */
  cropAspectRatio?: number;
  cameraFacing?: CameraFacing;
  /** The caller deletes each file when it is no longer needed. */
  onPick: (media: [LocalMedia, ...LocalMedia[]]) => void;
}

type Step =
  | {name: 'camera'; problem?: CameraProblem}
  | {name: 'crop'; source: MediaSource};

/** Picks or captures files, checks their limits and stores them. Render `overlay`. */
export const useMediaPicker = ({
  kinds,
  maxCount = 1,
  maxVideoSeconds = MAX_VIDEO_SECONDS,
  cropAspectRatio,
  cameraFacing = 'back',
  onPick,
}: MediaPickerOptions) => {
  const {t} = useTranslation('media');
  const {files, pickFiles, recordVideo, deleteTemporaryFiles, Cropper} =
    usePlatform().media;
  const [sheetProps, openSourceSheet] = useSheet();
  const [step, setStep] = useState<Step>();

  const notifyPicked = useLatestCallback(onPick);

  const reportFailure = () => showToast(t('picker.failed'), 'error');

  const finishSelection = (sources: MediaSource[], allowedKinds = kinds) => {
    setStep(undefined);
    importSelection(files, sources, {
      kinds: allowedKinds,
      maxCount,
      maxVideoSeconds,
    })
      .then(
        ([first, ...others]) => first && notifyPicked([first, ...others]),
        reportFailure,
      )
      .finally(deleteTemporaryFiles);
  };

  const cancelSelection = () => finishSelection([]);

  const receiveSources = (sources: MediaSource[], allowedKinds = kinds) =>
    cropAspectRatio && sources[0]
      ? setStep({name: 'crop', source: sources[0]})
      : finishSelection(sources, allowedKinds);

  const openLibrary = (libraryKinds = kinds) => {
    pickFiles(libraryKinds, cropAspectRatio ? 1 : maxCount).then(
      sources => receiveSources(sources, libraryKinds),
      reportFailure,
    );
  };

  const openCamera = () => setStep({name: 'camera'});

  const openVideoRecorder =
    recordVideo && kinds.includes('video')
      ? () => {
          recordVideo(maxVideoSeconds).then(
            result =>
              typeof result === 'string'
                ? setStep({name: 'camera', problem: result})
                : finishSelection(result ? [result] : []),
            reportFailure,
          );
        }
      : undefined;

  const overlay = (
    <>
      <ActionSheet
        {...sheetProps}
        actions={[
          {
            icon: Images,
            label: t('picker.library'),
            onPress: () => openLibrary(),
          },
          kinds.includes('image') && {
            icon: Camera,
            label: t('picker.takePhoto'),
            onPress: openCamera,
          },
          openVideoRecorder !== undefined && {
            icon: VideoCamera,
            label: t('picker.recordVideo'),
            onPress: openVideoRecorder,
          },
        ]}
      />
      {step?.name === 'camera' && (
        <CameraModal
          initialFacing={cameraFacing}
          initialProblem={step.problem}
          onCapture={source => receiveSources([source])}
          onClose={cancelSelection}
        />
      )}
      {step?.name === 'crop' && cropAspectRatio ? (
        <Cropper
          uri={step.source.uri}
          aspectRatio={cropAspectRatio}
          onCrop={source => finishSelection([source])}
          onCancel={cancelSelection}
          // The server may still decode what this device cannot.
          onError={() => finishSelection([step.source])}
        />
      ) : null}
    </>
  );

  return {openSourceSheet, openLibrary, openCamera, openVideoRecorder, overlay};
};
