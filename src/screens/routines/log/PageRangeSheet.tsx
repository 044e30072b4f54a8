import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PAGE_COUNT } from '../../../domain/mushaf/juz';
import { filterPagesBetween, parsePageNumber } from '../../../domain/pageRanges';
import { spacing } from '../../../theme/tokens';
import { PageNumberField } from '../PageNumberField';

interface PageRangeFormProps {
  /** The pages that can be selected. */
  pages: number[];
  onConfirm: (rangePages: number[]) => void;
}

interface PageRangeSheetProps extends PageRangeFormProps {
  isVisible: boolean;
  onClose: () => void;
}

export function PageRangeSheet({ isVisible, onClose, ...formProps }: PageRangeSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('routines.range.title')}
      subtitle={t('routines.range.subtitle')}
      onClose={onClose}
    >
      <PageRangeForm {...formProps} />
    </BottomSheet>
  );
}

function PageRangeForm({ pages, onConfirm }: PageRangeFormProps) {
  const { t } = useTranslation();
  const [texts, setTexts] = useState({ from: '', to: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const ends = { from: parsePageNumber(texts.from), to: parsePageNumber(texts.to) };
  const rangePages = ends.from && ends.to ? filterPagesBetween(pages, [ends.from, ends.to]) : null;

  function changeText(field: keyof typeof texts, text: string) {
    setTexts({ ...texts, [field]: text });
    setIsSubmitted(false);
  }

  function submitRange() {
    setIsSubmitted(true);
    if (rangePages && rangePages.length > 0) onConfirm(rangePages);
  }

  return (
    <>
      <View style={styles.fields}>
        {(['from', 'to'] as const).map((field) => (
          <View key={field} style={styles.field}>
            <PageNumberField
              label={t(`routines.range.${field}`)}
              value={texts[field]}
              errorMessage={
                isSubmitted && ends[field] === null
                  ? t('routines.invalidPage', { lastPage: PAGE_COUNT })
                  : undefined
              }
              onChangeText={(text) => changeText(field, text)}
              onSubmitEditing={submitRange}
            />
          </View>
        ))}
      </View>
      {isSubmitted && rangePages?.length === 0 && (
        <Notice variant="error" message={t('routines.range.noPages')} />
      )}
      <Button label={t('routines.range.confirm')} onPress={submitRange} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
