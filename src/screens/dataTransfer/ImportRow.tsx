import { useTranslation } from 'react-i18next';

import { useImportAction } from './useImportAction';
import { ListRow } from '../../components/list/ListRow';
import { RowNotice } from '../../components/list/RowNotice';

export function ImportRow() {
  const { t } = useTranslation();
  const { run, isPending, errorMessage } = useImportAction();
  return (
    <>
      <ListRow
        icon="download-outline"
        label={t('dataTransfer.import.label')}
        description={t(
          isPending ? 'dataTransfer.import.pending' : 'dataTransfer.import.description',
        )}
        isLoading={isPending}
        onPress={run}
      />
      {errorMessage && <RowNotice variant="error" message={errorMessage} />}
    </>
  );
}
