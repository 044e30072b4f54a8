import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { RowNotice } from '../../components/list/RowNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { exportData } from '../../store/dataTransfer/thunks';
import { useAppDispatch } from '../../store/hooks';

export function ExportRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isPending, hasFailed } = useAsyncAction(() => dispatch(exportData()));
  return (
    <>
      <ListRow
        icon="share-outline"
        label={t('dataTransfer.export.label')}
        description={t(
          isPending ? 'dataTransfer.export.pending' : 'dataTransfer.export.description',
        )}
        isLoading={isPending}
        onPress={run}
      />
      {hasFailed && <RowNotice variant="error" message={t('dataTransfer.export.failed')} />}
    </>
  );
}
