import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../services/context';
import type {DateTimePickerProps} from '../../services/device';
import {formatDate} from '../../utils/format';
import {Field, type FieldProps} from './Field';
import {SelectBox} from './SelectField';

type DateTimeFieldProps = FieldProps &
  Omit<DateTimePickerProps, 'children'> & {
    /** Marks the box as invalid, for an error that the parent shows. */
    hasError?: boolean;
  };

export const DateTimeField = ({
  mode,
  value,
  minimumDate,
  onChange,
  hasError,
  ...fieldProps
}: DateTimeFieldProps) => {
  const {t} = useTranslation();
  const {DateTimePicker} = usePlatform().device;
  const isDate = mode === 'date';
  return (
    <Field {...fieldProps}>
      <DateTimePicker
        label={fieldProps.label}
        {...{mode, value, minimumDate, onChange}}>
        <SelectBox
          icon={isDate ? Calendar : Clock}
          valueText={
            isDate && value ? formatDate(value, 'dayMonthYear') : value
          }
          placeholder={t(isDate ? 'pickDate' : 'pickTime')}
          hasError={hasError || Boolean(fieldProps.error)}
        />
      </DateTimePicker>
    </Field>
  );
};
