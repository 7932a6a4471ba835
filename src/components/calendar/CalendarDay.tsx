import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {
  createStyles,
  radii,
  sizes,
  useTheme,
  type ColorName,
} from '../../theme';
import {formatDate} from '../../utils/format';
import {Touchable} from '../buttons/Touchable';
import {Text} from '../Text';
import {getToday, type DayRange} from './days';

const MAX_DOT_COUNT = 4;
const DISC_SIZE = 34;

export interface CalendarMarks {
  selectedDays?: (string | null)[];
  dotsByDay?: Record<string, ColorName[]>;
  /** Drawn as tinted bands. */
  ranges?: DayRange[];
  /** Earlier days are disabled. */
  minDay?: string;
  onSelectDay: (day: string) => void;
}

/** The library memoizes its day cells, so they read their marks from a context. */
export const CalendarMarksContext = createContext<CalendarMarks>({
  onSelectDay: () => {},
});

export const CalendarDay = ({date}: {date?: DateData}) => {
  const {t} = useTranslation('calendar');
  const {colors} = useTheme();
  const styles = useStyles();
  const marks = useContext(CalendarMarksContext);
  if (!date) {
    return null;
  }

  const day = date.dateString;
  const dots = marks.dotsByDay?.[day] ?? [];
  const ranges = (marks.ranges ?? []).filter(
    range => range.fromDate <= day && day <= range.toDate,
  );
  const isSelected = marks.selectedDays?.includes(day) ?? false;
  const isToday = day === getToday();
  const isDisabled = day < (marks.minDay ?? '');
  const dateText = formatDate(day, 'weekdayDayMonth');
  const restingColor = isToday ? 'accent' : 'text';

  return (
    <Touchable
      aria-label={dots.length > 0 ? t('markedDay', {date: dateText}) : dateText}
      aria-pressed={isSelected}
      accessibilityState={{selected: isSelected}}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => marks.onSelectDay(day)}
      style={[styles.cell, isDisabled && styles.disabled]}>
      {ranges.length > 0 && (
        <View
          style={[
            styles.band,
            ranges.every(range => range.fromDate === day) && styles.bandStart,
            ranges.every(range => range.toDate === day) && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.disc,
          isToday && styles.todayDisc,
          isSelected && styles.selectedDisc,
        ]}>
        <Text
          weight={isSelected || isToday ? 'bold' : 'semibold'}
          color={isSelected ? 'onAccent' : restingColor}
          maxFontSizeMultiplier={1.3}>
          {date.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {dots.slice(0, MAX_DOT_COUNT).map(color => (
          <View
            key={color}
            style={[styles.dot, {backgroundColor: colors[color]}]}
          />
        ))}
      </View>
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    height: sizes.touchTarget,
    paddingTop: 2,
  },
  disabled: {opacity: 0.35},
  band: {
    position: 'absolute',
    top: 2,
    left: 0,
    right: 0,
    height: DISC_SIZE,
    backgroundColor: colors.accentTint,
  },
  bandStart: {
    left: '50%',
    marginLeft: -DISC_SIZE / 2,
    borderTopLeftRadius: DISC_SIZE / 2,
    borderBottomLeftRadius: DISC_SIZE / 2,
  },
  bandEnd: {
    right: '50%',
    marginRight: -DISC_SIZE / 2,
    borderTopRightRadius: DISC_SIZE / 2,
    borderBottomRightRadius: DISC_SIZE / 2,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  todayDisc: {borderWidth: 1.5, borderColor: colors.brand},
  selectedDisc: {borderWidth: 0, backgroundColor: colors.accent},
  dots: {flexDirection: 'row', gap: 3, marginTop: 2},
  dot: {width: 5, height: 5, borderRadius: radii.pill},
}));
