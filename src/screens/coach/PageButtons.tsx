import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { findPageMentions } from '../../domain/coach/pageMentions';
import { useRootNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectMemorizedPages } from '../../store/plan/selectors';
import { spacing } from '../../theme/tokens';

/** A button for each memorized page that `reply` names. */
export function PageButtons({ reply }: { reply: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const memorizedPages = useAppSelector(selectMemorizedPages);
  const pages = findPageMentions(reply).filter((mentionedPage) =>
    memorizedPages.some(({ page }) => page === mentionedPage),
  );
  if (pages.length === 0) return null;

  // The shorter label fits two buttons in a row.
  const labelKey = pages.length === 1 ? 'coach.thread.openPage' : 'common.page';
  return (
    <View style={styles.buttons}>
      {pages.map((page) => (
        <PillButton
          key={page}
          icon="book-outline"
          label={t(labelKey, { page })}
          aria-label={t('coach.thread.openPage', { page })}
          onPress={() => navigation.navigate('Reader', { page })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: 6,
    marginBottom: -spacing.xxs,
  },
});
