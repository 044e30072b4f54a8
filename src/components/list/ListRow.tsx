import { StyleSheet } from 'react-native';

import { formatList } from '../../i18n/format';
import { useIsCompact } from '../../theme/useIsCompact';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';

interface ListRowProps extends ListRowContentProps {
  /** The current value. A compact screen shows it below `label`, if there is no `description`. */
  value?: string;
  isLoading?: boolean;
  onPress: () => void;
}

export function ListRow({ value, description, isLoading, onPress, ...contentProps }: ListRowProps) {
  const isValueBelowLabel = useIsCompact() && description === undefined;
  return (
    <Touchable
      aria-label={formatList([contentProps.label].concat(value ?? [], description ?? []))}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
    >
      <ListRowContent {...contentProps} description={isValueBelowLabel ? value : description}>
        {value !== undefined && !isValueBelowLabel && (
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.value}>
            {value}
          </AppText>
        )}
        {isLoading ? <Spinner /> : <Icon name="chevron-forward" size={16} color="textMuted" />}
      </ListRowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
