import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { useRootNavigation } from '../../navigation/routes';

export function AboutRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="information-circle-outline"
      label={t('about.title')}
      description={t('about.contents')}
      onPress={() => navigation.navigate('About')}
    />
  );
}
