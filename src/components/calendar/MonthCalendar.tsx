import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {FadeIn} from 'react-native-reanimated';
import {getDateLocale} from '../../i18n';
import {spacing} from '../../theme';
import {
  CalendarDay,
  CalendarMarksContext,
  type CalendarMarks,
} from './CalendarDay';
import {shiftMonth} from './days';
import {MonthHeader, type MonthHeaderProps} from './MonthHeader';

const SWIPE_DISTANCE = 32;
const MONTH_TRANSITION = FadeIn.duration(200);
const GRID_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

const EmptyHeader = () => null;

/** A month grid in the current language and scheme. Days are `yyyy-MM-dd`. */
export const MonthCalendar = ({
  month,
  onMonthChange,
  ...marks
}: MonthHeaderProps & CalendarMarks) => {
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    failOffsetY: [-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2],
    onDeactivate: ({translationX, canceled}) => {
      if (!canceled) {
        onMonthChange(shiftMonth(month, translationX < 0 ? 1 : -1));
      }
    },
  });

  return (
    <View style={styles.calendar}>
      <MonthHeader month={month} onMonthChange={onMonthChange} />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <CalendarMarksContext value={marks}>
            <Animated.View key={month} entering={MONTH_TRANSITION}>
              <Calendar
                current={`${month}-01`}
                firstDay={getDateLocale().options?.weekStartsOn}
                hideExtraDays
                customHeader={EmptyHeader}
                dayComponent={CalendarDay}
                theme={GRID_THEME}
              />
            </Animated.View>
          </CalendarMarksContext>
        </View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  calendar: {padding: spacing.xs, paddingBottom: spacing.sm},
});
