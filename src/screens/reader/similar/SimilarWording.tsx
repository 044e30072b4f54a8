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

  if (matchedVerses.length === 0) return <Notice message={t('reader.similar.empty')} />;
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
            references: formatList(verse.matches.map(({ verseKey }) => formatVerse(verseKey))),
          })}
          onPress={() => setSelectedVerse(verse)}
        />
      ))}
    </ListSection>
  );
}
