import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioCacheRow } from './AudioCacheRow';
import { DownloadAudioRow } from './DownloadAudioRow';
import { ReciterRow } from './ReciterRow';
import { ListRowContent } from '../../../components/list/ListRowContent';
import { ListSection } from '../../../components/list/ListSection';
import { RowNotice } from '../../../components/list/RowNotice';
import { formatByteSize } from '../../../i18n/formatByteSize';
import { useAppSelector } from '../../../store/hooks';
import { selectTodayCards } from '../../../store/plan/selectors';
import { useGetAudioStorageQuery } from '../../../store/reciter/queries';
import { selectReciter } from '../../../store/reciter/selectors';

export function AudioSection() {
  const { t } = useTranslation();
  const reciterId = useAppSelector(selectReciter)?.id ?? null;
  const pages = useAppSelector(selectTodayCards).map(({ page }) => page);
  const { data: storage, isError, refetch } = useGetAudioStorageQuery({ reciterId, pages });
  const refreshStorage = useCallback(() => void refetch(), [refetch]);
  // Listening and recording on other screens change the sizes.
  useFocusEffect(refreshStorage);

  return (
    <ListSection title={t('reciter.storage.title')}>
      <ReciterRow />
      <DownloadAudioRow
        pages={pages}
        cachedPageCount={storage?.cachedPageCount ?? 0}
        onSettled={refetch}
      />
      {storage && (
        <>
          <AudioCacheRow cacheBytes={storage.cacheBytes} onCleared={refreshStorage} />
          <ListRowContent
            icon="mic-outline"
            label={t('reciter.storage.recordings')}
            description={formatByteSize(storage.recordingBytes)}
          />
        </>
      )}
      {isError && (
        <RowNotice
          variant="error"
          message={t('settings.storageUnreadable')}
          action={{ label: t('common.retry'), onPress: refreshStorage }}
        />
      )}
    </ListSection>
  );
}
