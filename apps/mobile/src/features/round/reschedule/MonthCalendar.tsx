import { addDays, DAYS_PER_WEEK } from '@league/domain';
import { formatDate } from '@league/locales';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, IconButton, Row, Text, Touchable, type TouchableProps } from '../../../ui';
import { addMonths, getMonth, listMonthCells } from './month-grid';

const CELL_HEIGHT = 44;
const MAX_WEEK_COUNT = 6;
const SAMPLE_MONDAY = '2024-01-01';
const WEEKDAY_DATES = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
  addDays(SAMPLE_MONDAY, index),
);

interface DayCellProps extends Pick<TouchableProps, 'aria-label' | 'disabled' | 'onPress'> {
  date: string;
  isSelected: boolean;
  isToday: boolean;
}

function DayCell({ date, isSelected, isToday, ...props }: DayCellProps): ReactNode {
  const unselectedColor = props.disabled ? 'borderStrong' : 'text';
  return (
    <Touchable {...props} role="radio" aria-checked={isSelected} style={styles.cell}>
      <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="numeral"
          color={isSelected ? 'onPrimary' : unselectedColor}
          style={props.disabled && styles.pastDay}
        >
          {new Date(date).getUTCDate()}
        </Text>
      </View>
    </Touchable>
  );
}

/** Dates are YYYY-MM-DD. */
interface MonthCalendarProps {
  /** The earliest date that can be selected. */
  today: string;
  value: string;
  onChange(date: string): void;
}

export function MonthCalendar({ today, value, onChange }: MonthCalendarProps): ReactNode {
  const { t, i18n } = useTranslation('results');
  const [month, setMonth] = useState(getMonth(value));
  // A date without a time parses as midnight UTC.
  const locale = { language: i18n.language, timeZone: 'UTC' };
  const monthName = formatDate(month, 'monthYear', locale);
  return (
    <Column>
      <Row style={styles.header}>
        <Column grow>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
            {monthName.charAt(0).toUpperCase() + monthName.slice(1)}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label={t('reschedule.previousMonth')}
          disabled={month <= today}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('reschedule.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden style={styles.grid}>
        {WEEKDAY_DATES.map((date) => (
          <Text
            key={date}
            variant="micro"
            size={12}
            color="textMuted"
            align="center"
            style={styles.cell}
          >
            {formatDate(date, 'shortWeekday', locale)}
          </Text>
        ))}
      </Row>
      <Row wrap role="radiogroup" aria-label={monthName} style={[styles.grid, styles.days]}>
        {listMonthCells(month).map((date, index) =>
          date === null ? (
            <View key={index} style={styles.cell} />
          ) : (
            <DayCell
              key={date}
              date={date}
              aria-label={formatDate(date, 'longDate', locale)}
              disabled={date < today}
              isSelected={date === value}
              isToday={date === today}
              onPress={() => onChange(date)}
            />
          ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { marginRight: -12 },
  // The negative margin keeps a cell 44 points wide on a phone of 320.
  grid: { marginHorizontal: -12 },
  // A constant height keeps the month buttons in place in a Sheet, which grows upward.
  days: { height: MAX_WEEK_COUNT * CELL_HEIGHT, alignContent: 'flex-start' },
  cell: { width: '14.28%', alignItems: 'center', paddingVertical: 1 },
  disc: {
    width: CELL_HEIGHT - 2,
    height: CELL_HEIGHT - 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  },
  today: { backgroundColor: theme.colors.primarySubtle },
  selected: { backgroundColor: theme.colors.primary },
  // Sun mode has no grey.
  pastDay: { textDecorationLine: theme.isHighContrast ? 'line-through' : 'none' },
}));
