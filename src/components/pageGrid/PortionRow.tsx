import { StyleSheet, View } from 'react-native';

import type { SelectionState } from '../../domain/mushaf/selection';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ARIA_CHECKED, CheckIndicator } from '../CheckIndicator';
import { StarBadge } from '../StarBadge';
import { Touchable } from '../Touchable';

interface PortionRowProps {
  number: number;
  title: string;
  subtitle: string;
  arabicName?: string;
  state: SelectionState;
  /** Makes the row a checkbox. */
  onToggle?: () => void;
}

/** A juz or a surah, with how much of it is marked. */
export function PortionRow({
  number,
  title,
  subtitle,
  arabicName,
  state,
  onToggle,
}: PortionRowProps) {
  const content = (
    <View style={styles.row}>
      <StarBadge value={number} isFilled={state === 'all'} />
      <View style={styles.texts}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {arabicName !== undefined && (
        <AppText variant="arabicName" allowFontScaling={false}>
          {arabicName}
        </AppText>
      )}
      {onToggle && <CheckIndicator state={state} />}
    </View>
  );
  if (!onToggle) return content;
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={ARIA_CHECKED[state]}
      accessibilityHint={subtitle}
      onPress={onToggle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
