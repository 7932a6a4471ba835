import {useField} from 'formik';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {SelectField} from '../../../components/inputs/SelectField';
import {FormTextField} from '../../../components/inputs/TextField';
import {LocationSheet} from '../../../components/location/LocationSheet';
import {getHome} from '../../../components/location/place';
import {MapPreview} from '../../../components/map/MapPreview';
import {useSheet} from '../../../components/sheets/useSheet';
import {joinDetails} from '../../../utils/format';
import type {EventLocation} from './formValues';
import {VenueSheet} from './VenueSheet';

export const LocationFields = () => {
  const {t} = useTranslation('events');
  const home = getHome(useMe());
  const [{value: location}, {touched, error}, {setValue}] =
    useField<EventLocation | null>('location');
  const [venueSheet, openVenueSheet] = useSheet();
  const [pinSheet, openPinSheet] = useSheet();

  const formatLocation = ({venue, city}: EventLocation) =>
    venue ? joinDetails(venue.name, city) : t('form.pinIn', {city});

  return (
    <>
      <SelectField
        label={t('form.location')}
        icon={MapPin}
        valueText={location ? formatLocation(location) : ''}
        placeholder={t('form.chooseLocation')}
        error={touched ? error : undefined}
        onPress={openVenueSheet}
      />
      {location && !location.venue && (
        <>
          <MapPreview
            lat={location.lat}
            lng={location.lng}
            label={formatLocation(location)}
          />
          <FormTextField
            name="address"
            label={t('form.address')}
            hint={t('form.addressHint')}
          />
        </>
      )}
      <VenueSheet
        {...venueSheet}
        onSelect={setValue}
        onPinChosen={openPinSheet}
      />
      <LocationSheet
        {...pinSheet}
        title={t('form.location')}
        isExact
        initialCenter={location ?? home ?? undefined}
        onSelect={place => setValue({...place, venue: null})}
      />
    </>
  );
};
