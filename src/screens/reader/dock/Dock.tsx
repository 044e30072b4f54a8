import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/tokens';

interface DockProps {
  /** Bars and notices above the buttons. */
  header?: ReactNode;
  onFinish: () => void;
  /** `DockButton` elements. */
  children: ReactNode;
}

export function Dock({ header, onFinish, children }: DockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {header}
      <View style={styles.buttons}>
        {children}
        <Button label={t('reader.dock.finish')} onPress={onFinish} style={styles.finishButton} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    paddingHorizontal: spacing.md,
    borderTopStartRadius: radii.button,
    borderTopEndRadius: radii.button,
    backgroundColor: colors.primary,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', paddingTop: 10 },
  finishButton: { minWidth: '25%', marginStart: spacing.xs, paddingHorizontal: spacing.md },
}));
