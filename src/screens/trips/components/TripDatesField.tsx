import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getMonth,
  getToday,
  selectRangeDay,
  type DayRange,
} from '../../../components/calendar/days';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {Field} from '../../../components/inputs/Field';
import {Card} from '../../../components/layout/Card';
import {describeTripDates} from '../presentation';

interface TripDatesFieldProps {
  value: DayRange | null;
  error?: string;
  onChange: (range: DayRange) => void;
}

export const TripDatesField = ({
  value,
  error,
  onChange,
}: TripDatesFieldProps) => {
  const {t} = useTranslation('trips');
  const [month, setMonth] = useState(getMonth(value?.fromDate ?? getToday()));
  // A trip that has begun keeps its first day selectable.
  const [minDay] = useState(() =>
    value && value.fromDate < getToday() ? value.fromDate : getToday(),
  );

  return (
    <Field
      label={t('form.dates')}
      counter={value ? describeTripDates(value) : undefined}
      hint={t('form.datesHint')}
      error={error}>
      <Card isFlush>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          minDay={minDay}
          selectedDays={value ? [value.fromDate, value.toDate] : []}
          ranges={value ? [value] : []}
          onSelectDay={day => onChange(selectRangeDay(value, day))}
        />
      </Card>
    </Field>
  );
};
