import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSuggestVenue} from '../../api/venues';
import {Button} from '../../components/buttons/Button';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/Text';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {ScreenProps} from '../../navigation/types';
import {usePlatform} from '../../services/context';
import {VenueFields} from './components/VenueFields';
import {
  INITIAL_VALUES,
  toVenueInput,
  venueSchema,
  type VenueFormValues,
} from './venueForm';

const VenueFormScreen = ({navigation}: ScreenProps<'VenueForm'>) => {
  const {t} = useTranslation('venues');
  const {device} = usePlatform();
  const suggestion = useSuggestVenue();

  const submitSuggestion = (values: VenueFormValues) => {
    if (values.place) {
      suggestion.mutate(toVenueInput(values, values.place), {
        onSuccess: venue => {
          device.triggerHaptic?.('success');
          allowLeaving();
          navigation.replace('Venue', {venueId: venue.id});
        },
      });
    }
  };

  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema: venueSchema,
    onSubmit: submitSuggestion,
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <Screen
        variant="modal"
        title={t('form.title')}
        footer={
          <Button
            label={t('form.submit')}
            isLoading={suggestion.isPending}
            onPress={form.submitForm}
          />
        }>
        <Text color="textMuted">{t('form.intro')}</Text>
        <VenueFields />
      </Screen>
    </FormikProvider>
  );
};

export default VenueFormScreen;
