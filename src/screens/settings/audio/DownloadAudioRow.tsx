import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadProgressBar } from './DownloadProgressBar';
import { Icon } from '../../../components/Icon';
import { ListRowContent } from '../../../components/list/ListRowContent';
import { TextButton } from '../../../components/TextButton';
import { showToast } from '../../../components/toast';
import { Touchable } from '../../../components/Touchable';
import { formatList } from '../../../i18n/format';
import { useAppDispatch } from '../../../store/hooks';
import { downloadPages } from '../../../store/reciter/audioThunks';

interface DownloadAudioRowProps {
  pages: number[];
  cachedPageCount: number;
  /** Resolves when `cachedPageCount` is up to date. */
  onSettled: () => Promise<unknown>;
}

export function DownloadAudioRow({ pages, cachedPageCount, onSettled }: DownloadAudioRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [abortController, setAbortController] = useState<AbortController | null>(null);
  const [doneCount, setDoneCount] = useState(0);
  const count = pages.length;
  const rowProps = {
    icon: 'cloud-download-outline',
    label: t('reciter.storage.download'),
  } as const;

  async function startDownload() {
    const controller = new AbortController();
    const { signal } = controller;
    setAbortController(controller);
    setDoneCount(0);
    const failure = await dispatch(downloadPages(pages, { signal, onProgress: setDoneCount }));
    await onSettled();
    if (signal.aborted) return;
    setAbortController(null);
    if (failure === null) return;
    const message =
      failure === 'pageMissing'
        ? t('reciter.storage.pagesMissing')
        : t(`reciter.failure.${failure}.title`);
    showToast({ variant: 'error', message });
  }

  function cancelDownload() {
    abortController?.abort();
    setAbortController(null);
  }

  function describeCachedPages() {
    if (count === 0) return t('reciter.storage.noPages');
    if (cachedPageCount === 0) return t('common.pageCount', { count });
    if (cachedPageCount >= count) return t('reciter.storage.ready', { count });
    return t('reciter.storage.progress', { doneCount: cachedPageCount, count });
  }

  if (abortController) {
    return (
      <>
        <ListRowContent
          {...rowProps}
          description={t('reciter.storage.progress', { doneCount, count })}
        >
          <TextButton
            label={t('common.cancel')}
            aria-label={t('reciter.storage.cancelDownload')}
            onPress={cancelDownload}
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
    <Touchable
      aria-label={formatList([rowProps.label, description])}
      onPress={() => void startDownload()}
    >
      <ListRowContent {...rowProps} description={description}>
        <Icon name="arrow-down-circle" size={22} color="accent" />
      </ListRowContent>
    </Touchable>
  );
}
