import {useState} from 'react';
import {View} from 'react-native';
import {usePersonalCalendar} from '../../api/calendar';
import {
  getMonth,
  getMonthRange,
  getToday,
} from '../../components/calendar/days';
import {MonthCalendar} from '../../components/calendar/MonthCalendar';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {RefreshableScrollView} from '../../components/layout/RefreshableScrollView';
import {createStyles} from '../../theme';
import {buildDotsByDay, listAgendaEntries} from './agenda';
import {Agenda} from './components/Agenda';
import {AgendaSkeleton} from './components/AgendaCard';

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
        <QueryBoundary query={query} skeleton={<AgendaSkeleton />}>
          {() => <Agenda entries={entries} selectedDay={selectedDay} />}
        </QueryBoundary>
      </View>
    </RefreshableScrollView>
  );
};

const useStyles = createStyles(({colors}) => ({
  agenda: {flexGrow: 1, backgroundColor: colors.canvas},
}));
