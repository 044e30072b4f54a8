import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthSheet } from './MonthSheet';
import { ShiftMonthButton, type MonthNavigationProps } from './ShiftMonthButton';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useSheetItem } from '../../../components/useSheetItem';
import type { LocalDate } from '../../../domain/dates';
import { formatDate } from '../../../i18n/format';
import { sizes, spacing } from '../../../theme/tokens';

export function MonthHeader(props: MonthNavigationProps) {
  const { t } = useTranslation();
  const sheet = useSheetItem<LocalDate>();
  const title = formatDate(props.date, 'monthYear');
  return (
    <View style={styles.header}>
      <ShiftMonthButton {...props} monthCount={-1} label={t('progress.calendar.previousMonth')} />
      <Touchable
        aria-label={title}
        accessibilityHint={t('progress.calendar.chooseMonth')}
        onPress={() => sheet.open(props.date)}
        style={styles.title}
      >
        <AppText variant="bodyBold">{title}</AppText>
        <Icon name="caret-down" size={12} color="textMuted" />
      </Touchable>
      <ShiftMonthButton {...props} monthCount={1} label={t('progress.calendar.nextMonth')} />
      {sheet.item && <MonthSheet {...props} {...sheet.sheetProps} date={sheet.item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.xs },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
