import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AyahComparison } from './AyahComparison';
import { useSimilarWording } from './useSimilarWording';
import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';
import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import { formatList } from '../../../i18n/format';
import { formatVerse } from '../../../i18n/formatVerse';

interface SimilarWordingProps {
  page: number;
  verseKeys: readonly string[];
}

/** Compares one of `verseKeys` with its matches. If several have matches, it lists them first. */
export function SimilarWording({ page, verseKeys }: SimilarWordingProps) {
  const { t } = useTranslation();
  const matchedVerses = useSimilarWording(verseKeys);
  const [selectedVerse, setSelectedVerse] = useState(
    matchedVerses.length === 1 ? matchedVerses[0] : undefined,
  );

  if (matchedVerses.length === 0) {
    const key = verseKeys.length === 1 ? 'noMatchForAyah' : 'noMatchForPage';
    return <Notice message={t(`reader.similar.${key}`)} />;
  }
  if (selectedVerse) {
    return (
      <>
        <AyahComparison page={page} {...selectedVerse} />
        {matchedVerses.length > 1 && (
          <TextButton
            icon="chevron-back"
            label={t('reader.similar.otherAyahs')}
            onPress={() => setSelectedVerse(undefined)}
          />
        )}
      </>
    );
  }
  return (
    <ListSection>
      {matchedVerses.map((verse) => (
        <ListRow
          key={verse.verseKey}
          label={formatVerse(verse.verseKey)}
          description={t('reader.similar.matches', {
            references: formatList(
              verse.matches.map(({ verseKey }) => preventLineBreaks(formatVerse(verseKey))),
            ),
          })}
          onPress={() => setSelectedVerse(verse)}
        />
      ))}
    </ListSection>
  );
}

/** Makes each space a no-break space, and follows each hyphen with a word joiner. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0').replaceAll('-', '-\u2060');
}
