import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {format, max, parse, parseISO} from 'date-fns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Touchable} from '../../../components/buttons/Touchable';
import {BottomSheet} from '../../../components/sheets/BottomSheet';
import {getDateLocale} from '../../../i18n';
import {useTheme} from '../../../theme';
import type {DateTimePickerProps} from '../../device';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
// No time zone skips an hour on this day, so every time of day exists.
const TIME_REFERENCE_DATE = new Date(2001, 0, 15);

export const DateTimePicker = ({
  mode,
  label,
  value,
  minimumDate,
  onChange,
  children,
}: DateTimePickerProps) => {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const pattern = PATTERNS[mode];
  const earliestDate = minimumDate ? parseISO(minimumDate) : undefined;
  const selectedDate = value
    ? parse(value, pattern, TIME_REFERENCE_DATE)
    : max([new Date(), earliestDate ?? 0]);
  const pickerProps = {
    mode,
    value: selectedDate,
    minimumDate: earliestDate,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, pattern)),
  };

  const openPicker = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({...pickerProps, is24Hour: true})
      : setIsOpen(true);

  const confirmSelection = () => {
    onChange(format(selectedDate, pattern));
    setIsOpen(false);
  };

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={value} onPress={openPicker}>
        {children}
      </Touchable>
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        footer={
          <Button label={t('actions.done')} onPress={confirmSelection} />
        }>
        <SystemPicker
          {...pickerProps}
          display="spinner"
          locale={getDateLocale().code}
          themeVariant={scheme}
        />
      </BottomSheet>
    </>
  );
};
