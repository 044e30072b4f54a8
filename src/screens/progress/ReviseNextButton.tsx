import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useRootNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectNextPage } from '../../store/plan/selectors';

/** Opens today's next page, or the choice of an extra page if none is due. */
export function ReviseNextButton() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const page = useAppSelector(selectNextPage);
  return page === null ? (
    <Button label={t('today.extraPage.title')} onPress={() => navigation.navigate('ExtraPage')} />
  ) : (
    <Button
      label={t('today.revisePage', { page })}
      onPress={() => navigation.navigate('Reader', { page })}
    />
  );
}
