import House from 'lucide-react-native/icons/house';
import Plane from 'lucide-react-native/icons/plane';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {useOwnTrips} from '../../../api/trips';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {
  LocationSheet,
  UseLocationRow,
} from '../../../components/location/LocationSheet';
import type {Place} from '../../../components/location/place';
import {usePositionRequest} from '../../../components/location/useDevicePosition';
import {setSearchOrigin, type OriginChoice} from '../../../store/discoverSlice';
import {useAppDispatch} from '../../../store/hooks';

const OriginShortcuts = ({
  onSelect,
}: {
  onSelect: (choice: OriginChoice) => void;
}) => {
  const {t} = useTranslation('discover');
  const me = useMe();
  const trips = useOwnTrips(false);
  const positionRequest = usePositionRequest();

  const selectDevice = () =>
    positionRequest.mutate(undefined, {
      onSuccess: position => position !== 'undetermined' && onSelect('device'),
    });

  return (
    <>
      <UseLocationRow
        isLocating={positionRequest.isPending}
        onPress={selectDevice}
      />
      <ListRow
        leading={<IconTile icon={House} />}
        title={me.city}
        subtitle={t('origin.home')}
        trailing={null}
        onPress={() => onSelect('home')}
      />
      {trips.data?.map(({id, city, lat, lng}) => (
        <ListRow
          key={id}
          leading={<IconTile icon={Plane} />}
          title={city}
          subtitle={t('origin.trip')}
          trailing={null}
          onPress={() => onSelect({city, lat, lng})}
        />
      ))}
    </>
  );
};

interface OriginSheetProps {
  isOpen: boolean;
  onClose: () => void;
  origin: Place;
}

export const OriginSheet = ({origin, ...sheetProps}: OriginSheetProps) => {
  const {t} = useTranslation('discover');
  const dispatch = useAppDispatch();

  const selectOrigin = (choice: OriginChoice) => {
    dispatch(setSearchOrigin(choice));
    sheetProps.onClose();
  };

  return (
    <LocationSheet
      {...sheetProps}
      title={t('origin.title')}
      initialCenter={origin}
      shortcuts={<OriginShortcuts onSelect={selectOrigin} />}
      onSelect={({city, lat, lng}) => selectOrigin({city, lat, lng})}
    />
  );
};
