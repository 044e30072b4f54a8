import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isMarked, PAGE_APPEARANCES, type PageState } from './pageAppearances';
import { formatList, formatNumber } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { useColors } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ARIA_CHECKED } from '../CheckIndicator';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export const CELL_GAP = 5;

interface PageCellProps {
  page: number;
  state: PageState;
  size: number;
  onPress: (page: number) => void;
}

export const PageCell = memo(function PageCell({ page, state, size, onPress }: PageCellProps) {
  const colors = useColors();
  const { fill, text, icon, border = fill } = PAGE_APPEARANCES[state];
  return (
    <Touchable
      {...getAccessibilityProps(page, state)}
      onPress={() => onPress(page)}
      style={[styles.touchArea, { width: size, height: size }]}
    >
      <View style={[styles.cell, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        <AppText
          variant={isMarked(state) ? 'captionBold' : 'caption'}
          color={text}
          maxFontSizeMultiplier={1.3}
        >
          {formatNumber(page)}
        </AppText>
        {icon && <Icon name={icon} size={12} color={text} />}
      </View>
    </Touchable>
  );
});

function getAccessibilityProps(page: number, state: PageState) {
  const label = i18n.t('common.page', { page });
  if (state === 'none' || state === 'some' || state === 'all') {
    return { role: 'checkbox', 'aria-label': label, 'aria-checked': ARIA_CHECKED[state] } as const;
  }
  const stateName =
    state === 'unmemorized' ? i18n.t('memorized.notMemorized') : i18n.t(`common.strength.${state}`);
  return { 'aria-label': formatList([label, stateName]) };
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
