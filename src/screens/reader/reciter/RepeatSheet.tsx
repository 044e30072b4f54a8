import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RepeatForm } from './RepeatForm';
import { VersePicker } from './VersePicker';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import type { ItemSheetProps } from '../../../components/useSheetItem';
import type { VerseRange } from '../../../domain/reciter/queue';
import { setRangeBound } from '../../../domain/reciter/verseRange';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { playWithRepeat } from '../../../store/reciter/controlThunks';
import { selectPlayback } from '../../../store/reciter/selectors';

/** Edits a draft of the repeat. While a bound is edited, the same sheet shows the ayah picker. */
export function RepeatSheet({ page, ...sheetProps }: ItemSheetProps & { page: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentRepeat = useAppSelector((state) => selectPlayback(state).queue.repeat);
  const [repeat, setRepeat] = useState(currentRepeat);
  const [editedBound, setEditedBound] = useState<keyof VerseRange | null>(null);

  function startPlayback() {
    void dispatch(playWithRepeat(page, repeat));
    sheetProps.onClose();
  }

  if (editedBound && repeat.scope === 'range') {
    return (
      <BottomSheet
        {...sheetProps}
        title={t(`reciter.repeat.boundTitle.${editedBound}`)}
        onClose={() => setEditedBound(null)}
      >
        <VersePicker
          selectedVerse={repeat.range[editedBound]}
          onSelect={(verse) => {
            setRepeat({ ...repeat, range: setRangeBound(repeat.range, editedBound, verse) });
            setEditedBound(null);
          }}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      title={t('reciter.repeat.title')}
      subtitle={t(`reciter.repeat.description.${repeat.scope}`)}
    >
      <RepeatForm page={page} repeat={repeat} onChange={setRepeat} onEditBound={setEditedBound} />
      <Button label={t('reciter.play')} startIcon="play" onPress={startPlayback} />
    </BottomSheet>
  );
}
