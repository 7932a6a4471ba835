import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useClub, useSaveClub} from '../../api/clubs';
import type {ClubDetail} from '../../api/schema';
import {Button} from '../../components/buttons/Button';
import {QueryFallback} from '../../components/feedback/QueryBoundary';
import {Screen} from '../../components/layout/Screen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {usePlatform} from '../../services/context';
import {
  clubFormSchema,
  EMPTY_CLUB_FORM,
  toClubCreation,
  toClubFormValues,
} from './clubForm';
import {ClubFields} from './components/ClubFields';

interface ClubFormProps extends Pick<ScreenProps<'ClubForm'>, 'navigation'> {
  club?: ClubDetail;
}

const ClubForm = ({club, navigation}: ClubFormProps) => {
  const {t} = useTranslation(['clubs', 'common']);
  const goBack = useGoBack();
  const {device} = usePlatform();
  const saveClub = useSaveClub(club?.id);
  const [isUploading, setIsUploading] = useState(false);

  const form = useFormik({
    initialValues: club ? toClubFormValues(club) : EMPTY_CLUB_FORM,
    validationSchema: clubFormSchema,
    onSubmit: values =>
      saveClub.mutate(toClubCreation(values), {onSuccess: closeForm}),
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  const closeForm = (savedClub: ClubDetail) => {
    device.triggerHaptic?.('success');
    allowLeaving();
    if (club) {
      goBack();
    } else {
      navigation.replace('Club', {clubId: savedClub.id});
    }
  };

  return (
    <Screen
      variant="modal"
      title={t(club ? 'editClub' : 'startClub')}
      footer={
        <Button
          label={t(club ? 'common:actions.save' : 'form.create')}
          isLoading={saveClub.isPending}
          isDisabled={isUploading}
          onPress={form.submitForm}
        />
      }>
      <FormikProvider value={form}>
        <ClubFields onUploadingChange={setIsUploading} />
      </FormikProvider>
    </Screen>
  );
};

const ClubFormScreen = ({route, navigation}: ScreenProps<'ClubForm'>) => {
  const {t} = useTranslation('clubs');
  const clubId = route.params?.clubId;
  const query = useClub(clubId);
  return clubId && !query.data ? (
    <Screen variant="modal" title={t('editClub')} layout="scroll">
      <QueryFallback query={query} />
    </Screen>
  ) : (
    <ClubForm club={query.data} navigation={navigation} />
  );
};

export default ClubFormScreen;
