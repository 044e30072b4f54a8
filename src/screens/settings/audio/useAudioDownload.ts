import { useState } from 'react';

import type { AudioFailure } from '../../../domain/reciter/AudioError';
import { useAppDispatch } from '../../../store/hooks';
import { downloadPages } from '../../../store/reciter/audioThunks';

type DownloadState =
  | { status: 'idle'; failure: AudioFailure | null }
  | { status: 'downloading'; doneCount: number; cancel: () => void };

/** The state stays `downloading` until `onSettled` resolves. */
export function useAudioDownload(pages: number[], onSettled: () => Promise<unknown>) {
  const dispatch = useAppDispatch();
  const [download, setDownload] = useState<DownloadState>({ status: 'idle', failure: null });

  async function startDownload() {
    const controller = new AbortController();
    const { signal } = controller;

    function cancel() {
      controller.abort();
      setDownload({ status: 'idle', failure: null });
    }

    // A cancelled download still finishes its current page, and must not overwrite a newer one.
    function reportProgress(doneCount: number) {
      if (!signal.aborted) setDownload({ status: 'downloading', doneCount, cancel });
    }

    reportProgress(0);
    const failure = await dispatch(downloadPages(pages, { signal, onProgress: reportProgress }));
    await onSettled();
    if (!signal.aborted) setDownload({ status: 'idle', failure });
  }

  return { download, startDownload };
}
