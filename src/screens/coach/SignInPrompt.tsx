import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useRootNavigation } from '../../navigation/routes';

export function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={t('coach.guest.title')}
      message={t('coach.guest.message')}
    >
      <Button label={t('coach.guest.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
