import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useEventDays, useEvents} from '../../../api/events';
import {Button} from '../../../components/buttons/Button';
import {
  getMonth,
  getMonthRange,
  getToday,
} from '../../../components/calendar/days';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {Card} from '../../../components/layout/Card';
import {PagedList} from '../../../components/layout/PagedList';
import {Text} from '../../../components/Text';
import {createStyles, spacing} from '../../../theme';
import {formatDate} from '../../../utils/format';
import {
  buildFilters,
  isFiltered,
  UNFILTERED_SELECTION,
  type FilterProps,
} from '../filters';
import {EventRow, EventRowsSkeleton} from './EventRow';
import {FilterBar} from './FilterBar';

/** Lists the month's remaining events, or those of the day that is selected. */
export const CalendarPane = ({selection, onChange}: FilterProps) => {
  const {t} = useTranslation('events');
  const styles = useStyles();
  const navigation = useNavigation();
  const today = getToday();
  const [month, setMonth] = useState(getMonth(today));
  const [selectedDay, setSelectedDay] = useState<string | null>(null);

  const monthRange = getMonthRange(month);
  const agendaRange = selectedDay
    ? {fromDate: selectedDay, toDate: selectedDay}
    : {...monthRange, ...(month === getMonth(today) && {fromDate: today})};
  const days = useEventDays(
    buildFilters({...selection, dates: monthRange}, today),
  );
  const query = useEvents(
    buildFilters({...selection, dates: agendaRange}, today),
    {isPersisted: true},
  );

  const header = (
    <>
      <View style={styles.calendar}>
        <MonthCalendar
          month={month}
          onMonthChange={newMonth => {
            setMonth(newMonth);
            setSelectedDay(null);
          }}
          selectedDays={[selectedDay]}
          onSelectDay={day => setSelectedDay(day === selectedDay ? null : day)}
          dotsByDay={Object.fromEntries(
            (days.data ?? []).map(({date, types}) => [date, types]),
          )}
        />
      </View>
      <Text
        role="heading"
        variant="overline"
        color="textMuted"
        style={styles.heading}>
        {selectedDay
          ? formatDate(selectedDay, 'weekdayDayMonth')
          : t('calendar.monthAgenda')}
      </Text>
    </>
  );

  return (
    <>
      <FilterBar selection={selection} onChange={onChange} />
      <View style={styles.agenda}>
        <PagedList
          query={query}
          keyExtractor={event => event.id}
          ListHeaderComponent={header}
          skeleton={<EventRowsSkeleton />}
          emptyState={
            <Card style={styles.emptyCard}>
              <Text color="textMuted" align="center">
                {t(selectedDay ? 'calendar.emptyDay' : 'calendar.emptyMonth')}
              </Text>
              {isFiltered({...selection, dates: null}) ? (
                <Button
                  variant="tinted"
                  label={t('upcoming.showAll')}
                  onPress={() => onChange(UNFILTERED_SELECTION)}
                />
              ) : (
                <Button
                  variant="tinted"
                  label={t('create')}
                  onPress={() => navigation.navigate('EventForm')}
                />
              )}
            </Card>
          }
          renderItem={({item}) => (
            <View style={styles.item}>
              <EventRow
                event={item}
                isDateHidden={item.firstDate === selectedDay}
              />
            </View>
          )}
        />
      </View>
    </>
  );
};

const useStyles = createStyles(({colors}) => ({
  calendar: {backgroundColor: colors.surface},
  agenda: {flex: 1, backgroundColor: colors.canvas},
  heading: {padding: spacing.lg, paddingBottom: spacing.sm},
  emptyCard: {marginHorizontal: spacing.lg, padding: spacing.lg},
  item: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
}));
