import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { useRootNavigation } from '../../navigation/routes';

/** For a guest, each feature that needs an account leads to Sign-in. */
export function GuestRows() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openSignIn = () => navigation.navigate('SignIn');
  return (
    <>
      <ListRow
        icon="person-circle-outline"
        label={t('account.signIn.action')}
        description={t('account.guestHint')}
        onPress={openSignIn}
      />
      <ListRow
        icon="chatbubble-ellipses-outline"
        label={t('common.tabs.coach')}
        description={t('coach.guest.title')}
        onPress={openSignIn}
      />
      <ListRow
        icon="cloud-upload-outline"
        label={t('account.backup.label')}
        description={t('account.backup.needsAccount')}
        onPress={openSignIn}
      />
    </>
  );
}
