import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe, useUpdateProfile} from '../../api/me';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {showToast} from '../../components/feedback/toast';
import {Screen} from '../../components/layout/Screen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useGoBack} from '../../hooks/useGoBack';
import {usePlatform} from '../../services/context';
import {ErrorSummary} from './components/ErrorSummary';
import {KinksField} from './components/KinksField';
import {PhotosField} from './components/PhotosField';
import {BasicFields, BioField} from './components/ProfileFields';
import {
  basicsSchema,
  bioSchema,
  toProfileFields,
  toProfileValues,
} from './profileForm';

const validationSchema = basicsSchema.concat(bioSchema);

const EditProfileScreen = () => {
  const {t} = useTranslation(['auth', 'common']);
  const me = useMe();
  const {device} = usePlatform();
  const goBack = useGoBack();
  const updateProfile = useUpdateProfile();
  const [isUploading, setIsUploading] = useState(false);

  const formik = useFormik({
    initialValues: toProfileValues(me),
    validationSchema,
    onSubmit: async values =>
      updateProfile.mutate(toProfileFields(values), {
        onSuccess: () => {
          device.triggerHaptic?.('success');
          allowLeaving();
          showToast(t('profile.saved'));
          goBack();
        },
      }),
  });
  const allowLeaving: () => void = useDiscardGuard(formik.dirty);
  const losesVerification =
    me.verificationRank > 0 &&
    !formik.values.photos.some(photo => me.photoKeys.includes(photo.key));

  return (
    <FormikProvider value={formik}>
      <Screen
        title={t('profile.editTitle')}
        footer={
          <>
            <ErrorSummary />
            <Button
              label={t('common:actions.save')}
              isLoading={updateProfile.isPending || isUploading}
              onPress={formik.submitForm}
            />
          </>
        }>
        <PhotosField onUploadingChange={setIsUploading} />
        {losesVerification && <Notice body={t('profile.newSelfieNeeded')} />}
        <BasicFields />
        <BioField />
        <KinksField />
      </Screen>
    </FormikProvider>
  );
};

export default EditProfileScreen;
