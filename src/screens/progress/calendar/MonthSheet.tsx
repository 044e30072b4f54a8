import { getMonth } from 'date-fns/getMonth';
import { getYear } from 'date-fns/getYear';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonthNavigationProps } from './ShiftMonthButton';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { PillButton } from '../../../components/PillButton';
import { Stepper } from '../../../components/Stepper';
import type { ItemSheetProps } from '../../../components/useSheetItem';
import { createRange } from '../../../domain/createRange';
import { type LocalDate, toInstant } from '../../../domain/dates';
import { shiftMonth } from '../../../domain/progress/months';
import { formatInstant } from '../../../i18n/format';
import { spacing } from '../../../theme/tokens';

const MONTH_INDEXES = createRange(0, 11);

export function MonthSheet({
  date,
  bounds,
  onSelectDate,
  ...sheetProps
}: MonthNavigationProps & ItemSheetProps) {
  const { t } = useTranslation();
  const instant = toInstant(date);
  const [year, setYear] = useState(getYear(instant));
  const yearText = formatInstant(new Date(year, 0), 'year');
  const monthsToJanuary = (year - getYear(instant)) * MONTH_INDEXES.length - getMonth(instant);

  function selectDate(selectedDate: LocalDate) {
    onSelectDate(selectedDate);
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps} title={t('progress.calendar.chooseMonth')}>
      <Stepper
        value={year}
        valueText={yearText}
        min={getYear(toInstant(bounds.firstDate))}
        max={getYear(toInstant(bounds.lastDate))}
        decreaseLabel={t('progress.calendar.previousYear')}
        increaseLabel={t('progress.calendar.nextYear')}
        onChange={setYear}
      >
        <AppText variant="heading">{yearText}</AppText>
      </Stepper>
      <View style={styles.months}>
        {MONTH_INDEXES.map((monthIndex) => {
          const monthStart = new Date(year, monthIndex);
          const targetDate = shiftMonth(date, monthsToJanuary + monthIndex, bounds);
          return (
            <PillButton
              key={monthIndex}
              label={formatInstant(monthStart, 'shortMonth')}
              aria-label={formatInstant(monthStart, 'monthYear')}
              isHighlighted={targetDate === date}
              disabled={targetDate === null}
              onPress={() => targetDate && selectDate(targetDate)}
              style={styles.month}
            />
          );
        })}
      </View>
      <Button
        label={t('progress.calendar.goToToday')}
        variant="secondary"
        onPress={() => selectDate(bounds.lastDate)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  month: { width: '33.3%', paddingHorizontal: spacing.xs },
});
