import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { detectTextDirection } from '../../../domain/coach/textDirection';
import { parseVerseKey } from '../../../domain/mushaf/verseKey';
import { formatList, joinDetails } from '../../../i18n/format';
import { formatVerse } from '../../../i18n/formatVerse';
import { useAppSelector } from '../../../store/hooks';
import { selectPlayback, selectReciter } from '../../../store/reciter/selectors';
import { sizes, spacing } from '../../../theme/tokens';
import { useIsCompact } from '../../../theme/useIsCompact';

/** The reciter's name and what is playing, as the button that changes the reciter. */
export function PlayerSummary({ page, onPress }: { page: number; onPress: () => void }) {
  const { t } = useTranslation();
  const reciterName = useAppSelector(selectReciter)?.name ?? t('reciter.title');
  // The name is in the operator's language, and is truncated at its own end.
  const writingDirection = detectTextDirection(reciterName) ?? 'auto';
  const progressText = useProgressText(page);

  return (
    <Touchable
      aria-label={formatList([t('reciter.changeReciter'), reciterName, progressText])}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.nameRow}>
        <AppText
          variant="captionBold"
          numberOfLines={1}
          style={[styles.name, { writingDirection }]}
        >
          {reciterName}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </View>
      <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {progressText}
      </AppText>
    </Touchable>
  );
}

function useProgressText(page: number): string {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { status, queue, cursor } = useAppSelector(selectPlayback);
  const verse = queue.verses[cursor.verseIndex];
  if (status === 'loading' || !verse) return t('reciter.loadingAudio');

  const isOnPage = verse.page === page;
  const verseText = isOnPage
    ? t('reader.ayah', parseVerseKey(verse.verseKey))
    : formatVerse(verse.verseKey);
  const { playNumber } = cursor;
  const { playCount } = queue.repeat;
  if (playCount === 1) return verseText;
  if (playCount === null) {
    return joinDetails(verseText, t('reciter.endlessPlayNumber', { playNumber }));
  }
  const key = isOnPage && !isCompact ? 'reciter.playNumber' : 'reciter.shortPlayNumber';
  return joinDetails(verseText, t(key, { playNumber, playCount }));
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
