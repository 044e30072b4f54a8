import { useTranslation } from 'react-i18next';

import { DownloadProgressBar } from './DownloadProgressBar';
import { useAudioDownload } from './useAudioDownload';
import { Icon } from '../../../components/Icon';
import { ListRowContent } from '../../../components/list/ListRowContent';
import { RowNotice } from '../../../components/list/RowNotice';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import type { AudioFailure } from '../../../domain/reciter/AudioError';
import { formatList } from '../../../i18n/format';

interface DownloadAudioRowProps {
  pages: number[];
  cachedPageCount: number;
  /** Resolves when `cachedPageCount` is up to date. */
  onSettled: () => Promise<unknown>;
}

export function DownloadAudioRow({ pages, cachedPageCount, onSettled }: DownloadAudioRowProps) {
  const { t } = useTranslation();
  const { download, startDownload } = useAudioDownload(pages, onSettled);
  const count = pages.length;
  const rowProps = {
    icon: 'cloud-download-outline',
    label: t('reciter.storage.download'),
  } as const;

  function describeFailure(failure: AudioFailure) {
    if (failure === 'pageMissing') return t('reciter.storage.pagesMissing');
    const { title, hint } = t(`reciter.failure.${failure}`, { returnObjects: true });
    return `${title}. ${hint}`;
  }

  function describeCachedPages() {
    if (count === 0) return t('reciter.storage.noPages');
    if (cachedPageCount === 0) return t('common.pageCount', { count });
    if (cachedPageCount >= count) return t('reciter.storage.ready', { count });
    return t('reciter.storage.progress', { doneCount: cachedPageCount, count });
  }

  if (download.status === 'downloading') {
    const { doneCount, cancel } = download;
    return (
      <>
        <ListRowContent
          {...rowProps}
          description={t('reciter.storage.progress', { doneCount, count })}
        >
          <TextButton
            label={t('common.cancel')}
            aria-label={t('reciter.storage.cancelDownload')}
            onPress={cancel}
          />
        </ListRowContent>
        <DownloadProgressBar label={rowProps.label} value={doneCount} max={count} />
      </>
    );
  }

  const description = describeCachedPages();
  if (cachedPageCount >= count) {
    return (
      <ListRowContent {...rowProps} description={description}>
        {count > 0 && <Icon name="checkmark-circle" size={22} color="strong" />}
      </ListRowContent>
    );
  }
  return (
    <>
      <Touchable
        aria-label={formatList([rowProps.label, description])}
        onPress={() => void startDownload()}
      >
        <ListRowContent {...rowProps} description={description}>
          <Icon name="arrow-down-circle" size={22} color="accent" />
        </ListRowContent>
      </Touchable>
      {download.failure && (
        <RowNotice variant="error" message={describeFailure(download.failure)} />
      )}
    </>
  );
}
