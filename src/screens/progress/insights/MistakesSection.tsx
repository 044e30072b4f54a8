import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { HistoryErrorNotice } from '../../../components/HistoryErrorNotice';
import { PageRow } from '../../../components/PageRow';
import { parseVerseKey } from '../../../domain/mushaf/verseKey';
import { useRootNavigation } from '../../../navigation/routes';
import { useGetFrequentMistakesQuery } from '../../../store/progress/queries';
import { MISTAKE_DAY_COUNT } from '../../../store/progress/thunks';
import { spacing } from '../../../theme/tokens';
import { SectionHeading } from '../SectionHeading';

/** It has its own query, which reads entries, so that the totals above it need not wait. */
export function MistakesSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: verseMistakes, isError, refetch } = useGetFrequentMistakesQuery();
  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('progress.insights.mistakes')}
        detail={t('progress.lastDays', { count: MISTAKE_DAY_COUNT })}
      />
      {isError && <HistoryErrorNotice onRetry={refetch} />}
      {verseMistakes?.length === 0 && (
        <AppText variant="caption" color="textMuted">
          {t('progress.insights.noMistakes')}
        </AppText>
      )}
      {verseMistakes?.map(({ verseKey, page, mistakeCount }, index) => {
        const { surahNumber, ayahNumber } = parseVerseKey(verseKey);
        return (
          <Fragment key={verseKey}>
            {index > 0 && <Divider />}
            <PageRow
              page={page}
              surahNumbers={[surahNumber]}
              status={{ label: t('progress.insights.ayah', { ayah: ayahNumber }), color: 'text' }}
              detail={t('progress.mistakeCount', { count: mistakeCount })}
              onPress={() => navigation.navigate('Reader', { page })}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.gutter } });
