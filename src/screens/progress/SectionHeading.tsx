import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="bodyBold">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
