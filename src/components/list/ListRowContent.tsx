import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export interface ListRowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

/** The layout of a list row, with `children` at its end. By itself it is a read-only row. */
export function ListRowContent({
  label,
  description,
  icon,
  isDestructive,
  children,
}: ListRowContentProps & { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'weak' : 'textMuted'} />}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'weak' : 'text'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 51,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  texts: { flex: 1 },
}));
