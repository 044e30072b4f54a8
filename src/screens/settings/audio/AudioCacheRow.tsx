import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRowContent } from '../../../components/list/ListRowContent';
import { TextButton } from '../../../components/TextButton';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useSheetItem } from '../../../components/useSheetItem';
import { formatByteSize } from '../../../i18n/formatByteSize';
import { useAppDispatch } from '../../../store/hooks';
import { clearAudioCache } from '../../../store/reciter/audioThunks';

interface AudioCacheRowProps {
  cacheBytes: number;
  onCleared: () => void;
}

export function AudioCacheRow({ cacheBytes, onCleared }: AudioCacheRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { item: bytesToClear, open, sheetProps } = useSheetItem<number>();
  const clearAction = useAsyncAction(async () => {
    await dispatch(clearAudioCache());
    onCleared();
    sheetProps.onClose();
  });

  function openSheet() {
    clearAction.reset();
    open(cacheBytes);
  }

  return (
    <>
      <ListRowContent
        icon="server-outline"
        label={t('reciter.storage.cache')}
        description={formatByteSize(cacheBytes)}
      >
        {cacheBytes > 0 && (
          <TextButton
            label={t('common.clear')}
            aria-label={t('reciter.storage.clearCache')}
            onPress={openSheet}
          />
        )}
      </ListRowContent>
      {bytesToClear !== null && (
        <ConfirmSheet
          isVisible={sheetProps.isVisible}
          title={t('reciter.storage.clearTitle')}
          message={t('reciter.storage.clearMessage', { size: formatByteSize(bytesToClear) })}
          confirmLabel={t('common.clear')}
          isDestructive
          isLoading={clearAction.isPending}
          errorMessage={clearAction.hasFailed ? t('reciter.storage.clearFailed') : undefined}
          onConfirm={clearAction.run}
          onCancel={sheetProps.onClose}
          onHidden={sheetProps.onHidden}
        />
      )}
    </>
  );
}
