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
import {Text} from '../../../components/Text';
import {createStyles, spacing} from '../../../theme';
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
  const styles = useStyles();
  const [month, setMonth] = useState(getMonth(value?.fromDate ?? getToday()));
  // A trip that has begun keeps its first day selectable.
  const [minDay] = useState(() =>
    value && value.fromDate < getToday() ? value.fromDate : getToday(),
  );

  return (
    <Field label={t('form.dates')} hint={t('form.datesHint')} error={error}>
      <Card isFlush>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          minDay={minDay}
          selectedDays={value ? [value.fromDate, value.toDate] : []}
          ranges={value ? [value] : []}
          onSelectDay={day => onChange(selectRangeDay(value, day))}
        />
        {value && (
          <Text
            aria-live="polite"
            weight="bold"
            align="center"
            style={styles.summary}>
            {describeTripDates(value)}
          </Text>
        )}
      </Card>
    </Field>
  );
};

const useStyles = createStyles(({colors}) => ({
  summary: {
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
