import MapPin from 'lucide-react-native/icons/map-pin';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {OwnProfileContext} from '../../api/me';
import type {FieldProps} from '../inputs/Field';
import {SelectField} from '../inputs/SelectField';
import {Column} from '../layout/Stack';
import {MapPreview} from '../map/MapPreview';
import {useSheet} from '../sheets/useSheet';
import {LocationSheet} from './LocationSheet';
import {getHome, type PickedPlace, type Place} from './place';

interface CityFieldProps extends FieldProps {
  value: Place | null;
  onChange: (place: PickedPlace) => void;
  /** Asks for a pin on the map and previews it, as for an event or a venue. */
  isExact?: boolean;
}

export const CityField = ({
  value,
  onChange,
  isExact = false,
  ...fieldProps
}: CityFieldProps) => {
  const {t} = useTranslation('location');
  const profile = useContext(OwnProfileContext);
  const [sheet, openSheet] = useSheet();
  const valueText =
    value && isExact ? t('pinInCity', {city: value.city}) : value?.city;

  return (
    <Column gap="sm">
      <SelectField
        {...fieldProps}
        icon={MapPin}
        valueText={valueText ?? ''}
        placeholder={t(isExact ? 'pinPlaceholder' : 'cityPlaceholder')}
        onPress={openSheet}
      />
      {value && isExact && (
        <MapPreview lat={value.lat} lng={value.lng} label={value.city} />
      )}
      <LocationSheet
        {...sheet}
        title={fieldProps.label}
        isExact={isExact}
        initialCenter={value ?? (profile && getHome(profile))}
        onSelect={onChange}
      />
    </Column>
  );
};
