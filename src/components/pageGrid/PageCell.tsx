import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Strength } from '../../domain/memorizedPages';
import type { SelectionState } from '../../domain/mushaf/selection';
import { formatList, formatNumber } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { useColors } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/themes';
import { radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ARIA_CHECKED } from '../CheckIndicator';
import { Touchable } from '../Touchable';

export const CELL_GAP = 5;

/** A selection state while pages are being marked, or a memorized page's strength. */
export type PageState = SelectionState | Strength;

const STATE_COLORS: Record<PageState, { fill: ColorName; text: ColorName; border?: ColorName }> = {
  none: { fill: 'cardBackground', text: 'text' },
  some: { fill: 'controlBackground', text: 'accent', border: 'accent' },
  all: { fill: 'accent', text: 'controlBackground' },
  new: { fill: 'controlBackground', text: 'text', border: 'textMuted' },
  strong: { fill: 'strong', text: 'controlBackground' },
  okay: { fill: 'okay', text: 'controlBackground' },
  weak: { fill: 'weak', text: 'controlBackground' },
};

interface PageCellProps {
  page: number;
  state: PageState;
  size: number;
  onPress: (page: number) => void;
}

export const PageCell = memo(function PageCell({ page, state, size, onPress }: PageCellProps) {
  const colors = useColors();
  const { fill, text, border = fill } = STATE_COLORS[state];
  return (
    <Touchable
      {...getAccessibilityProps(page, state)}
      onPress={() => onPress(page)}
      style={[styles.touchArea, { width: size, height: size }]}
    >
      <View style={[styles.cell, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        <AppText
          variant={state === 'none' ? 'caption' : 'captionBold'}
          color={text}
          maxFontSizeMultiplier={1.3}
        >
          {formatNumber(page)}
        </AppText>
      </View>
    </Touchable>
  );
});

function getAccessibilityProps(page: number, state: PageState) {
  const label = i18n.t('common.page', { page });
  if (state === 'none' || state === 'some' || state === 'all') {
    return { role: 'checkbox', 'aria-label': label, 'aria-checked': ARIA_CHECKED[state] } as const;
  }
  return { 'aria-label': formatList([label, i18n.t(`common.strength.${state}`)]) };
}

const styles = StyleSheet.create({
  touchArea: { padding: CELL_GAP / 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
    borderWidth: 1.5,
  },
});
