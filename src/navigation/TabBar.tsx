import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { TabParams } from './routes';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';

const TABS = {
  Today: { labelKey: 'common.tabs.today', icon: 'sunny' },
  Memorized: { labelKey: 'common.tabs.memorized', icon: 'book' },
  Progress: { labelKey: 'common.tabs.progress', icon: 'stats-chart' },
  Coach: { labelKey: 'common.tabs.coach', icon: 'chatbubble-ellipses' },
  Settings: { labelKey: 'common.tabs.settings', icon: 'settings' },
} as const;

/** Unlike the default tab bar, it sizes each tab by its label, so none is cut on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The inset of iOS's home indicator has room to spare. Android's button bar fills its own.
  const paddingBottom = Math.max(0, insets.bottom - (Platform.OS === 'ios' ? spacing.sm : 0));
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.1}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabBar: { flexDirection: 'row', backgroundColor: colors.primary },
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
}));
