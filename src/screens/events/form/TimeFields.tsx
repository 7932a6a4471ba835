import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getToday} from '../../../components/calendar/days';
import {DateTimeField} from '../../../components/inputs/DateTimeField';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useHasLargeText} from '../../../theme/fontScale';
import {getTimeZoneCity} from '../eventText';
import {shiftDay} from '../periods';
import type {EventFormValues} from './formValues';
import {shiftEnd, type LocalTime} from './localTime';

interface LocalTimeFieldsProps {
  name: 'start' | 'end';
  minimumDate: string;
  onChange: (localTime: LocalTime) => void;
}

const LocalTimeFields = ({
  name,
  minimumDate,
  onChange,
}: LocalTimeFieldsProps) => {
  const {t} = useTranslation('events');
  const {values, getFieldMeta} = useFormikContext<EventFormValues>();
  const {error, touched} = getFieldMeta(name);
  const localTime = values[name];
  const isStacked = useHasLargeText();
  const shownError = touched || localTime.date ? error : undefined;
  useAnnouncement(shownError);
  return (
    <Column gap="xs">
      <Column gap="sm" style={!isStacked && styles.row}>
        <Column style={!isStacked && styles.date}>
          <DateTimeField
            mode="date"
            label={t(`form.${name}Date`)}
            value={localTime.date}
            minimumDate={minimumDate}
            hasError={Boolean(shownError)}
            onChange={date => onChange({...localTime, date})}
          />
        </Column>
        <Column style={!isStacked && styles.time}>
          <DateTimeField
            mode="time"
            label={t(`form.${name}Time`)}
            value={localTime.time}
            onChange={time => onChange({...localTime, time})}
          />
        </Column>
      </Column>
      {shownError ? (
        <Text role="alert" variant="caption" color="danger">
          {shownError}
        </Text>
      ) : null}
    </Column>
  );
};

/** An end time before the start time on the same date means the next morning. */
const rollOverMidnight = (start: LocalTime, end: LocalTime): LocalTime =>
  end.date !== '' && end.date === start.date && end.time < start.time
    ? {...end, date: shiftDay(end.date, 1)}
    : end;

export const TimeFields = () => {
  const {t} = useTranslation('events');
  const {values, setValues} = useFormikContext<EventFormValues>();
  const {start, end, location} = values;

  const changeStart = (newStart: LocalTime) =>
    setValues({
      ...values,
      start: newStart,
      end: end.date
        ? shiftEnd(end, start, newStart)
        : rollOverMidnight(newStart, {...end, date: newStart.date}),
    });

  return (
    <>
      <LocalTimeFields
        name="start"
        minimumDate={getToday()}
        onChange={changeStart}
      />
      <LocalTimeFields
        name="end"
        minimumDate={start.date || getToday()}
        onChange={newEnd =>
          setValues({...values, end: rollOverMidnight(start, newEnd)})
        }
      />
      {location && (
        <Text variant="caption" color="textMuted">
          {t('form.timeZone', {city: getTimeZoneCity(location.timeZone)})}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  date: {flex: 3},
  time: {flex: 2},
});
