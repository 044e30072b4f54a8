import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Notice, type NoticeProps } from '../Notice';

/** A notice inside a `ListSection`, about the row above it. */
export function RowNotice(props: NoticeProps) {
  return (
    <View style={styles.container}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
