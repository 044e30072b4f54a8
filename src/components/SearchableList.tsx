import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { spacing } from '../theme/tokens';

const MAX_QUERY_LENGTH = 60;

interface SearchableListProps<Result> {
  query: string;
  onChangeQuery: (query: string) => void;
  results: Result[];
  renderResult: (result: Result) => ReactElement;
  texts: { label: string; placeholder: string; emptyTitle: string; emptyMessage: string };
  bottomInset?: number;
}

export function SearchableList<Result>({
  query,
  onChangeQuery,
  results,
  renderResult,
  texts,
  bottomInset = 0,
}: SearchableListProps<Result>) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Result>>(null);

  function changeQuery(nextQuery: string) {
    listRef.current?.scrollToTop();
    onChangeQuery(nextQuery);
  }

  return (
    <>
      <View style={styles.field}>
        <TextField
          label={texts.label}
          isLabelHidden
          placeholder={texts.placeholder}
          icon="search-outline"
          value={query}
          onChangeText={changeQuery}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          action={
            query !== '' && (
              <IconButton
                icon="close-circle"
                iconSize={18}
                color="textMuted"
                label={t('common.clear')}
                onPress={() => changeQuery('')}
              />
            )
          }
        />
      </View>
      {results.length === 0 ? (
        <EmptyState icon="search-outline" title={texts.emptyTitle} message={texts.emptyMessage} />
      ) : (
        <FlashList
          ref={listRef}
          data={results}
          renderItem={({ item }) => renderResult(item)}
          ItemSeparatorComponent={Divider}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.gutter,
            paddingBottom: bottomInset + spacing.sm,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
