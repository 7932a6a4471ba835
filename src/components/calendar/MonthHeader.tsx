import {addDays, format, startOfWeek} from 'date-fns';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getDateLocale} from '../../i18n';
import {spacing} from '../../theme';
import {formatDate} from '../../utils/format';
import {Button} from '../buttons/Button';
import {IconButton} from '../buttons/IconButton';
import {Column, Row} from '../layout/Stack';
import {Text} from '../Text';
import {getMonth, getToday, shiftMonth} from './days';

export interface MonthHeaderProps {
  /** `yyyy-MM` */
  month: string;
  onMonthChange: (month: string) => void;
}

const listWeekdayInitials = (): string[] => {
  const locale = getDateLocale();
  const firstDay = startOfWeek(new Date(), {locale});
  return Array.from({length: 7}, (_, index) =>
    format(addDays(firstDay, index), 'ccccc', {locale}).toUpperCase(),
  );
};

export const MonthHeader = ({month, onMonthChange}: MonthHeaderProps) => {
  const {t} = useTranslation(['calendar', 'common']);
  const currentMonth = getMonth(getToday());
  return (
    <>
      <Row style={styles.titleRow}>
        <Text
          role="heading"
          aria-live="polite"
          variant="title"
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {formatDate(month, 'monthYear')}
        </Text>
        {month !== currentMonth && (
          <Button
            variant="link"
            isCompact
            label={t('common:today')}
            onPress={() => onMonthChange(currentMonth)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {listWeekdayInitials().map((initial, index) => (
          <Column key={index} isFlexible>
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.3}>
              {initial}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  titleRow: {paddingLeft: spacing.md},
  title: {flex: 1, marginRight: spacing.sm, textTransform: 'capitalize'},
  // The library pads its grid by 5.
  weekdays: {paddingHorizontal: 5, paddingVertical: spacing.xs},
});
