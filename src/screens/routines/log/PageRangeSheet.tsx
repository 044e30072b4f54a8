import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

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
  const toFieldRef = useRef<TextInput>(null);
  const [texts, setTexts] = useState({ from: '', to: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const ends = { from: parsePageNumber(texts.from), to: parsePageNumber(texts.to) };
  const rangePages = ends.from && ends.to ? filterPagesBetween(pages, [ends.from, ends.to]) : null;

  function getFieldProps(field: keyof typeof texts) {
    const isInvalid = isSubmitted && ends[field] === null;
    return {
      label: t(`routines.range.${field}`),
      value: texts[field],
      errorMessage: isInvalid ? t('routines.invalidPage', { lastPage: PAGE_COUNT }) : undefined,
      onChangeText(text: string) {
        setTexts({ ...texts, [field]: text });
        setIsSubmitted(false);
      },
    };
  }

  function submitRange() {
    setIsSubmitted(true);
    if (rangePages && rangePages.length > 0) onConfirm(rangePages);
  }

  return (
    <>
      <View style={styles.fields}>
        <View style={styles.field}>
          <PageNumberField
            {...getFieldProps('from')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => toFieldRef.current?.focus()}
          />
        </View>
        <View style={styles.field}>
          <PageNumberField
            {...getFieldProps('to')}
            ref={toFieldRef}
            returnKeyType="done"
            onSubmitEditing={submitRange}
          />
        </View>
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
