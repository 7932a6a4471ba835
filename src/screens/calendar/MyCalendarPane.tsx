import {useState} from 'react';
import {View} from 'react-native';
import {usePersonalCalendar} from '../../api/calendar';
import {
  getMonth,
  getMonthRange,
  getToday,
} from '../../components/calendar/days';
import {MonthCalendar} from '../../components/calendar/MonthCalendar';
import {Entrance} from '../../components/feedback/Entrance';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {RefreshableScrollView} from '../../components/layout/RefreshableScrollView';
import {createStyles} from '../../theme';
import {EventRowsSkeleton} from '../events/components/EventRow';
import {buildDotsByDay, listAgendaEntries} from './agenda';
import {Agenda} from './components/Agenda';

export const MyCalendarPane = () => {
  const styles = useStyles();
  const [month, setMonth] = useState(getMonth(getToday()));
  const [selectedDay, setSelectedDay] = useState<string | null>(getToday());
  const query = usePersonalCalendar(month);
  const entries = query.data
    ? listAgendaEntries(query.data, getMonthRange(month))
    : [];

  const showMonth = (nextMonth: string) => {
    setMonth(nextMonth);
    setSelectedDay(nextMonth === getMonth(getToday()) ? getToday() : null);
  };

  return (
    <RefreshableScrollView queryDomains={['calendar']}>
      <MonthCalendar
        month={month}
        onMonthChange={showMonth}
        selectedDays={[selectedDay]}
        onSelectDay={setSelectedDay}
        dotsByDay={buildDotsByDay(entries)}
        ranges={query.data?.trips}
      />
      <View style={styles.agenda}>
        <QueryBoundary query={query} skeleton={<EventRowsSkeleton />}>
          {() => (
            <Entrance effect="slide" replayKey={selectedDay ?? month}>
              <Agenda entries={entries} selectedDay={selectedDay} />
            </Entrance>
          )}
        </QueryBoundary>
      </View>
    </RefreshableScrollView>
  );
};

const useStyles = createStyles(({colors}) => ({
  agenda: {flexGrow: 1, backgroundColor: colors.canvas},
}));
