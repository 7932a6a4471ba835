import MapPinned from 'lucide-react-native/icons/map-pinned';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fetchNearestCity} from '../../../api/cities';
import type {VenueSummary} from '../../../api/schema';
import {useVenues} from '../../../api/venues';
import {Notice} from '../../../components/feedback/Notice';
import {QueryBoundary} from '../../../components/feedback/QueryBoundary';
import {showErrorToast} from '../../../components/feedback/toast';
import {SearchField} from '../../../components/inputs/SearchField';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Column} from '../../../components/layout/Stack';
import {toPickedPlace} from '../../../components/location/place';
import {
  BottomSheet,
  type BottomSheetProps,
} from '../../../components/sheets/BottomSheet';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {VenueRow} from '../../discover/components/VenueRow';
import type {EventLocation} from './formValues';

interface VenueSheetProps extends Pick<BottomSheetProps, 'isOpen' | 'onClose'> {
  onSelect: (location: EventLocation) => void;
  /** Called after the sheet has closed, so that another can open. */
  onPinChosen: () => void;
}

export const VenueSheet = ({
  onSelect,
  onPinChosen,
  ...sheet
}: VenueSheetProps) => {
  const {t} = useTranslation('events');
  const [text, setText] = useState('');
  const isPinChosen = useRef(false);
  const query = useDebouncedValue(text.trim());
  const venues = useVenues({query}, sheet.isOpen);

  const selectVenue = (venue: VenueSummary) =>
    fetchNearestCity(venue).then(city => {
      onSelect({...toPickedPlace(city, venue), venue});
      sheet.onClose();
    }, showErrorToast);

  return (
    <BottomSheet
      {...sheet}
      isTall
      title={t('form.location')}
      onClosed={() => {
        if (isPinChosen.current) {
          isPinChosen.current = false;
          onPinChosen();
        }
      }}
      header={
        <SearchField
          label={t('form.searchVenues')}
          value={text}
          onChange={setText}
        />
      }>
      <Column>
        <ListRow
          leading={<IconTile icon={MapPinned} size={56} />}
          title={t('form.dropPin')}
          subtitle={t('form.dropPinHint')}
          onPress={() => {
            isPinChosen.current = true;
            sheet.onClose();
          }}
        />
        <QueryBoundary query={venues}>
          {items =>
            items.map(venue => (
              <VenueRow
                key={venue.id}
                venue={venue}
                onPress={() => selectVenue(venue)}
              />
            ))
          }
        </QueryBoundary>
      </Column>
      {venues.data?.length === 0 && <Notice body={t('form.noVenues')} />}
    </BottomSheet>
  );
};
