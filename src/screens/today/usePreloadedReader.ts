import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import { usePrefetch } from '../../store/reader/queries';

/** Keeps the work out of start-up and of the transition back to Today. */
const PRELOAD_DELAY_MS = 300;

/** Renders the reader of `page` in the background, so that it opens at once. */
export function usePreloadedReader(page: number): void {
  const navigation = useRootNavigation();
  const prefetchPastMistakes = usePrefetch('pastMistakes');
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => {
        void prefetchPastMistakes(page);
        navigation.preload('Reader', { page });
      }, PRELOAD_DELAY_MS);
      return () => clearTimeout(timeout);
    }, [navigation, page, prefetchPastMistakes]),
  );
}
