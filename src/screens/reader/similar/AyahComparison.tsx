import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AyahCard } from './AyahCard';
import type { MatchedVerse } from './useSimilarWording';
import { AppText } from '../../../components/AppText';
import { PillButton } from '../../../components/PillButton';
import { formatVerse } from '../../../i18n/formatVerse';
import { spacing } from '../../../theme/tokens';

/** An ayah of `page` above the selected one of its matches. */
export function AyahComparison({ page, verseKey, matches }: MatchedVerse & { page: number }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedMatch = matches[selectedIndex];
  if (!selectedMatch) return null;

  const { comparedDifferingWordIndices, ...matchCardProps } = selectedMatch;
  const hasDifference =
    comparedDifferingWordIndices.length > 0 || selectedMatch.differingWordIndices.length > 0;
  return (
    <>
      <AppText variant="caption" color="textMuted" isCentered>
        {t(hasDifference ? 'reader.similar.differences' : 'reader.similar.noDifferences')}
      </AppText>
      <AyahCard
        page={page}
        verseKey={verseKey}
        differingWordIndices={comparedDifferingWordIndices}
      />
      <AyahCard {...matchCardProps} />
      {matches.length > 1 && (
        <View
          role="radiogroup"
          aria-label={t('reader.similar.matchesLabel')}
          style={styles.matches}
        >
          {matches.map((match, index) => (
            <PillButton
              key={match.verseKey}
              role="radio"
              aria-checked={index === selectedIndex}
              label={formatVerse(match.verseKey)}
              isHighlighted={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  matches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
