import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DockBar } from './DockBar';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { LiveText } from '../../../components/LiveText';
import { spacing } from '../../../theme/tokens';

interface DockNoticeProps {
  icon: IconName;
  title: string;
  hint: string;
  /** The buttons at the end of the row. */
  children: ReactNode;
}

export function DockNotice({ icon, title, hint, children }: DockNoticeProps) {
  return (
    <DockBar role="alert">
      <Icon name={icon} size={22} color="accent" />
      <View style={styles.texts}>
        <LiveText variant="captionBold">{title}</LiveText>
        <AppText variant="label" color="textMuted">
          {hint}
        </AppText>
      </View>
      {children}
    </DockBar>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, marginStart: spacing.sm } });
