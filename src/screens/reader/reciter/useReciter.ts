import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { closePlayer, pauseReciter, playFromVerse } from '../../../store/reciter/controlThunks';
import { selectPlayingBasmalaSurah, selectPlayingVerseKey } from '../../../store/reciter/selectors';

/** Ties the reciter to one visit of `page`. It renders its caller once for each ayah. */
export function useReciter(page: number) {
  const dispatch = useAppDispatch();
  useEffect(() => () => dispatch(closePlayer()), [dispatch, page]);

  return {
    /** In a range, the ayah may be on another page. */
    playingVerseKey: useAppSelector(selectPlayingVerseKey),
    playingBasmalaSurah: useAppSelector(selectPlayingBasmalaSurah),
    seekToVerse: (verseKey: string) => void dispatch(playFromVerse(page, verseKey)),
    pause: () => dispatch(pauseReciter()),
  };
}
