import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { isArabic } from '../i18n/i18n';
import { sizes, spacing } from '../theme/tokens';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** An icon button at the end edge. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, subtitle, onBack, action }: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="bodyBold"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="textMuted"
            isCentered
            style={isArabic() && styles.arabicSubtitle}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  // Arabic lines are taller, and would take their height from the Mushaf page.
  arabicSubtitle: { marginTop: -spacing.xs },
  action: { minWidth: sizes.touchTarget },
});
