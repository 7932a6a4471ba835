import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../../theme';
import {Button} from '../buttons/Button';
import {SearchField} from '../inputs/SearchField';
import {IconTile} from '../layout/IconTile';
import {ListRow} from '../layout/ListRow';
import {PinPicker} from '../map/PinPicker';
import {BottomSheet} from '../sheets/BottomSheet';
import {Text} from '../Text';
import {CitySuggestions} from './CitySuggestions';
import {PositionNotice} from './PositionNotice';
import {
  useLocationPicker,
  type LocationPickerOptions,
} from './useLocationPicker';

interface LocationSheetProps extends LocationPickerOptions {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Rows that replace "Use my location". */
  shortcuts?: ReactNode;
}

export const UseLocationRow = ({
  isLocating,
  onPress,
}: {
  isLocating: boolean;
  onPress: () => void;
}) => {
  const {t} = useTranslation(['location', 'common']);
  const {colors} = useTheme();
  return (
    <ListRow
      leading={<IconTile icon={LocateFixed} />}
      title={t('useMyLocation')}
      subtitle={t('approximateOnly')}
      trailing={
        isLocating ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : null
      }
      onPress={() => !isLocating && onPress()}
    />
  );
};

/** Picks a location by city name, by the device's position or with a pin. */
export const LocationSheet = ({
  isOpen,
  onClose,
  title,
  shortcuts,
  onSelect,
  ...options
}: LocationSheetProps) => {
  const {t} = useTranslation(['location', 'common']);
  const picker = useLocationPicker({
    ...options,
    onSelect: place => {
      onSelect(place);
      onClose();
    },
  });
  const sheetProps = {isOpen, onClose, title, onClosed: picker.resetPicker};
  const query = picker.query.trim();

  if (picker.mapRegion) {
    return (
      <BottomSheet
        {...sheetProps}
        action={{label: t('common:actions.search'), onPress: picker.closeMap}}
        header={
          <PinPicker region={picker.mapRegion} onChange={picker.setPin} />
        }
        footer={
          <Button
            label={t('confirmPin')}
            isLoading={picker.isLocating}
            onPress={picker.confirmPin}
          />
        }>
        <Text variant="caption" color="textMuted">
          {t(options.isExact ? 'exactPinHint' : 'approximatePinHint')}
        </Text>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      isTall
      header={
        <SearchField
          label={t('searchCity')}
          value={picker.query}
          onChange={picker.setQuery}
        />
      }>
      {query ? (
        <CitySuggestions
          query={query}
          onSelect={picker.selectCity}
          onOpenMap={() => picker.openMap()}
        />
      ) : (
        <View>
          {shortcuts ?? (
            <UseLocationRow
              isLocating={picker.isLocating}
              onPress={picker.selectPosition}
            />
          )}
          <ListRow
            leading={<IconTile icon={MapIcon} />}
            title={t('chooseOnMap')}
            onPress={picker.openMap}
          />
        </View>
      )}
      {(picker.position === 'denied' || picker.position === 'unavailable') && (
        <PositionNotice failure={picker.position} />
      )}
      <Text variant="small" weight="regular" color="textMuted">
        {t('credit')}
      </Text>
    </BottomSheet>
  );
};
