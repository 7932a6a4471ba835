import {useFormik} from 'formik';
import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../api/me';
import type {OwnTrip} from '../../api/schema';
import {useSaveTrip, useTrip} from '../../api/trips';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {QueryFallback} from '../../components/feedback/QueryBoundary';
import {Screen} from '../../components/layout/Screen';
import {CityField} from '../../components/location/CityField';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {usePlatform} from '../../services/context';
import {TripDatesField} from './components/TripDatesField';
import {tripFormSchema, type TripFormValues} from './tripForm';

const buildInitialValues = (trip?: OwnTrip): TripFormValues => ({
  destination: trip ? {city: trip.city, lat: trip.lat, lng: trip.lng} : null,
  dates: trip ? {fromDate: trip.fromDate, toDate: trip.toDate} : null,
});

interface TripFormProps extends Pick<ScreenProps<'TripForm'>, 'navigation'> {
  trip?: OwnTrip;
}

const TripForm = ({trip, navigation}: TripFormProps) => {
  const {t} = useTranslation(['trips', 'common']);
  const goBack = useGoBack();
  const {device} = usePlatform();
  const visibility = useMe().visibility.trips ?? 'nobody';
  const saveTrip = useSaveTrip(trip?.id);

  const form = useFormik({
    initialValues: buildInitialValues(trip),
    validationSchema: tripFormSchema,
    onSubmit: ({destination, dates}) => {
      if (destination && dates) {
        const {city, lat, lng} = destination;
        saveTrip.mutate({city, lat, lng, ...dates}, {onSuccess: closeForm});
      }
    },
  });
  const allowLeaving = useDiscardGuard(form.dirty);
  const errors = form.submitCount > 0 ? form.errors : {};

  const closeForm = (savedTrip: OwnTrip) => {
    device.triggerHaptic?.('success');
    allowLeaving();
    if (trip) {
      goBack();
    } else {
      navigation.replace('Trip', {tripId: savedTrip.id});
    }
  };

  return (
    <Screen
      variant="modal"
      title={t(trip ? 'editTrip' : 'addTrip')}
      footer={
        <Button
          label={t('form.save')}
          isLoading={saveTrip.isPending}
          onPress={form.submitForm}
        />
      }>
      <CityField
        label={t('form.destination')}
        value={form.values.destination}
        error={errors.destination}
        onChange={value => form.setFieldValue('destination', value)}
      />
      <TripDatesField
        value={form.values.dates}
        error={errors.dates}
        onChange={value => form.setFieldValue('dates', value)}
      />
      <Notice
        icon={Eye}
        body={t(`form.visibility.${visibility}`)}
        action={{
          label: t('form.changeVisibility'),
          onPress: () => navigation.navigate('Privacy'),
        }}
      />
    </Screen>
  );
};

const TripFormScreen = ({route, navigation}: ScreenProps<'TripForm'>) => {
  const {t} = useTranslation('trips');
  const tripId = route.params?.tripId;
  const query = useTrip(tripId);
  return tripId && !query.data ? (
    <Screen variant="modal" title={t('editTrip')} layout="scroll">
      <QueryFallback query={query} />
    </Screen>
  ) : (
    <TripForm trip={query.data} navigation={navigation} />
  );
};

export default TripFormScreen;
