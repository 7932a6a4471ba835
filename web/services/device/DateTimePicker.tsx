import type {DateTimePickerProps} from '../../../src/services/device';

/** An invisible browser input over the field opens the browser's own picker. */
export const DateTimePicker = ({
  mode,
  label,
  value,
  minimumDate,
  onChange,
  children,
}: DateTimePickerProps) => (
  <div className="date-time-picker">
    {children}
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minimumDate}
      onClick={event => event.currentTarget.showPicker()}
      onChange={event => onChange(event.currentTarget.value)}
    />
  </div>
);
