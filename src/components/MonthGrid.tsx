import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CalendarDate, formatDate, getToday, toCalendarDate } from '../lib/dates';
import { createStyles } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAXIMUM_DOT_COUNT = 3;
// Any week from Monday to Sunday.
const WEEKDAY_DATES = [1, 2, 3, 4, 5, 6, 7].map(day => `2024-01-0${day}`);

interface MonthGridProps {
  /** `YYYY-MM`. */
  month: string;
  onChangeMonth: (month: string) => void;
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** The dots below a day, and what a screen reader says about them. */
  getDots?: (date: CalendarDate) => { count: number; label: string } | undefined;
}

export function MonthGrid({
  month,
  onChangeMonth,
  selectedDate,
  onSelectDate,
  minimumDate = '0000',
  maximumDate = '9999',
  getDots,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = getToday();
  const firstDay = parseISO(`${month}-01`);
  const dates = eachDayOfInterval({ start: firstDay, end: endOfMonth(firstDay) }).map(
    toCalendarDate,
  );
  const shiftMonth = (offset: number): void =>
    onChangeMonth(toCalendarDate(addMonths(firstDay, offset)).slice(0, 7));

  function renderDay(date: CalendarDate): ReactElement {
    const isSelected = date === selectedDate;
    const isDisabled = date < minimumDate || date > maximumDate;
    const dots = getDots?.(date);
    const enabledColor = isSelected ? 'onAccent' : 'textPrimary';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={[formatDate(date, 'd MMMM yyyy'), dots?.label].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelectDate(date)}
        style={[
          styles.cell,
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={isDisabled ? 'body' : 'row'}
          color={isDisabled && !isSelected ? 'textMuted' : enabledColor}
        >
          {Number(date.slice(8))}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(dots?.count ?? 0, MAXIMUM_DOT_COUNT) }, (_, index) => (
            <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Row isSpread>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('common.previousMonth')}
          isDisabled={month <= minimumDate.slice(0, 7)}
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="section" style={styles.monthName}>
          {formatDate(`${month}-01`, 'LLLL yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('common.nextMonth')}
          isDisabled={month >= maximumDate.slice(0, 7)}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAY_DATES.map(date => (
          <Text
            key={date}
            aria-hidden
            variant="overline"
            color="textMuted"
            isCentered
            style={[styles.cell, styles.weekday]}
          >
            {formatDate(date, 'EEEEEE')}
          </Text>
        ))}
        {WEEKDAY_DATES.slice(0, getISODay(firstDay) - 1).map(date => (
          <View key={`blank:${date}`} style={styles.cell} />
        ))}
        {dates.map(renderDay)}
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { padding: spacing.sm },
  monthName: { textTransform: 'capitalize' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  weekday: { paddingBottom: spacing.xs },
  day: {
    minHeight: sizes.hitArea,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.controlBorder },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  dots: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.accentText },
  selectedDot: { backgroundColor: colors.onAccent },
}));
