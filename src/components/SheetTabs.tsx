import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';

interface SheetTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Tabs that rise from behind the `Sheet` that follows them. */
export function SheetTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SheetTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.touchArea}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <AppText
                variant={isSelected ? 'captionBold' : 'caption'}
                color={isSelected ? 'accent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabList: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xl + spacing.xs,
  },
  touchArea: { flex: 1, maxWidth: 108, height: sizes.touchTarget, paddingTop: 6 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    backgroundColor: colors.lightOverlay,
  },
  selectedTab: { backgroundColor: colors.sheetBackground },
}));
