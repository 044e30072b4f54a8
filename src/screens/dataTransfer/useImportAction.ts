import { useState } from 'react';

import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { i18n } from '../../i18n/i18n';
import { importData, type ImportResult } from '../../store/dataTransfer/thunks';
import { useAppDispatch } from '../../store/hooks';

/** Imports a file. Success is a toast, because it can replace the screen. */
export function useImportAction() {
  const dispatch = useAppDispatch();
  const [problemMessage, setProblemMessage] = useState<string>();

  const { run, isPending, hasFailed } = useAsyncAction(async () => {
    setProblemMessage(undefined);
    const result = await dispatch(importData());
    if (result.kind === 'imported' || result.kind === 'unchanged') {
      showToast({ variant: 'success', message: i18n.t(`dataTransfer.import.${result.kind}`) });
    }
    setProblemMessage(describeProblem(result));
  });

  return { run, isPending, errorMessage: hasFailed ? i18n.t('common.saveFailed') : problemMessage };
}

function describeProblem(result: ImportResult): string | undefined {
  switch (result.kind) {
    case 'imported':
    case 'unchanged':
    case 'cancelled':
      return undefined;
    case 'invalidValue':
      return i18n.t('dataTransfer.problems.invalidValue', { path: result.path });
    case 'tooLarge':
      return i18n.t('dataTransfer.problems.tooLarge', { maxMegabytes: result.maxMegabytes });
    default:
      return i18n.t(`dataTransfer.problems.${result.kind}`);
  }
}
