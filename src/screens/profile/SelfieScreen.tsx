import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../api/errors';
import {useSelfiePose, useSubmitSelfie} from '../../api/verification';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {CoverSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {Column} from '../../components/layout/Stack';
import {useMediaPicker} from '../../components/media/useMediaPicker';
import {useUploads} from '../../components/media/useUploads';
import {useGoBack} from '../../hooks/useGoBack';
import {usePlatform} from '../../services/context';
import type {LocalMedia} from '../../services/media';
import {FactLine} from './components/FactLine';
import {PoseCard} from './components/PoseCard';

/** Holds the latest selfie, and deletes its file on a retake and on unmount. */
const useLocalSelfie = () => {
  const {files} = usePlatform().media;
  const [selfie, setSelfie] = useState<LocalMedia>();
  useEffect(
    () => () => {
      if (selfie) {
        files.deleteFile(selfie.id);
      }
    },
    [selfie, files],
  );
  return [selfie, setSelfie] as const;
};

const SelfieScreen = () => {
  const {t} = useTranslation('profile');
  const {device} = usePlatform();
  const goBack = useGoBack();
  const poseQuery = useSelfiePose();
  const submission = useSubmitSelfie();
  const {startUpload} = useUploads();
  const [selfie, setSelfie] = useLocalSelfie();
  const {openCamera, overlay} = useMediaPicker({
    kinds: ['image'],
    cameraFacing: 'front',
    onPick: ([media]) => setSelfie(media),
  });

  const sendSelfie = (media: LocalMedia) =>
    submission.mutate(async () => (await startUpload(media)).mediaKey, {
      onSuccess: () => {
        device.triggerHaptic?.('success');
        goBack();
      },
    });

  const footer = selfie ? (
    <>
      {submission.error && (
        <Notice tone="danger" body={getErrorMessage(submission.error)} />
      )}
      <Button
        label={t('selfie.send')}
        isLoading={submission.isPending}
        onPress={() => sendSelfie(selfie)}
      />
      <Button
        label={t('selfie.retake')}
        variant="secondary"
        isDisabled={submission.isPending}
        onPress={openCamera}
      />
    </>
  ) : (
    <Button icon={Camera} label={t('selfie.take')} onPress={openCamera} />
  );

  return (
    <Screen title={t('selfie.title')} footer={poseQuery.data && footer}>
      <QueryBoundary query={poseQuery} skeleton={<CoverSkeleton />}>
        {({pose}) => (
          <>
            <PoseCard pose={pose} selfie={selfie} />
            <Column gap="md">
              <FactLine icon={Sun} text={t('selfie.tipLight')} />
              <FactLine icon={EyeOff} text={t('selfie.tipModerator')} />
              <FactLine icon={Trash} text={t('selfie.tipDeleted')} />
            </Column>
          </>
        )}
      </QueryBoundary>
      {overlay}
    </Screen>
  );
};

export default SelfieScreen;
