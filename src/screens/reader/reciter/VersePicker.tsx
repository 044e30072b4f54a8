import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionGrid } from './OptionGrid';
import { AppText } from '../../../components/AppText';
import { Stepper } from '../../../components/Stepper';
import { PAGE_COUNT } from '../../../domain/mushaf/juz';
import { parseVerseKey } from '../../../domain/mushaf/verseKey';
import type { PageVerse } from '../../../domain/reciter/queue';
import { formatNumber } from '../../../i18n/format';
import { formatVerse } from '../../../i18n/formatVerse';
import { formatSurahName } from '../../../i18n/surahNames';
import { useAppSelector } from '../../../store/hooks';
import { selectRecitedVerses } from '../../../store/reciter/selectors';

interface VersePickerProps {
  selectedVerse: PageVerse;
  onSelect: (verse: PageVerse) => void;
}

const getSurahNumber = ({ verseKey }: PageVerse) => parseVerseKey(verseKey).surahNumber;

/** One page's ayahs by surah. The stepper is last, so it stays still as the sheet's height changes. */
export function VersePicker({ selectedVerse, onSelect }: VersePickerProps) {
  const { t } = useTranslation();
  const [page, setPage] = useState(selectedVerse.page);
  const verses = useAppSelector((state) => selectRecitedVerses(state, page));
  const surahNumbers = [...new Set(verses.map(getSurahNumber))];

  return (
    <>
      {surahNumbers.map((surahNumber) => (
        <OptionGrid
          key={surahNumber}
          label={formatSurahName(surahNumber)}
          columnCount={6}
          options={verses.filter((verse) => getSurahNumber(verse) === surahNumber)}
          selectedOption={verses.find(({ verseKey }) => verseKey === selectedVerse.verseKey)}
          describeOption={(verse) => ({
            label: formatVerse(verse.verseKey),
            shortLabel: formatNumber(parseVerseKey(verse.verseKey).ayahNumber),
          })}
          onSelect={onSelect}
        />
      ))}
      <Stepper
        value={page}
        valueText={t('common.page', { page })}
        min={1}
        max={PAGE_COUNT}
        decreaseLabel={t('reciter.repeat.previousPage')}
        increaseLabel={t('reciter.repeat.nextPage')}
        onChange={setPage}
      >
        <AppText variant="bodyBold">{t('common.page', { page })}</AppText>
      </Stepper>
    </>
  );
}
