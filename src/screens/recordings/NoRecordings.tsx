import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useRootNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectNextPage } from '../../store/plan/selectors';

export function NoRecordings() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const page = useAppSelector(selectNextPage);
  return (
    <EmptyState
      icon="mic-outline"
      title={t('recordings.empty.title')}
      message={t('recordings.empty.message')}
    >
      {page !== null && (
        <Button
          label={t('recordings.empty.action', { page })}
          onPress={() => navigation.navigate('Reader', { page })}
        />
      )}
    </EmptyState>
  );
}
