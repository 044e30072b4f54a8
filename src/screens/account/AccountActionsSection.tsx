import { useTranslation } from 'react-i18next';

import { ConfirmedActionRow } from './ConfirmedActionRow';
import { ListSection } from '../../components/list/ListSection';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAccount, eraseDeviceData } from '../../store/session/deletionThunks';
import { selectUser } from '../../store/session/selectors';
import { signOut } from '../../store/session/signInThunks';
import { selectSyncStatus } from '../../store/sync/slice';

/** The actions that return to Welcome. */
export function AccountActionsSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const count = useAppSelector((state) => selectSyncStatus(state).pendingCount);
  if (!user) return null;

  if (user.email === null) {
    return (
      <ListSection>
        <ConfirmedActionRow
          icon="trash-outline"
          label={t('account.eraseGuest.label')}
          title={t('account.eraseGuest.title')}
          message={t('account.eraseGuest.message')}
          confirmLabel={t('account.eraseGuest.confirm')}
          isDestructive
          onConfirm={() => dispatch(eraseDeviceData(user.id))}
        />
      </ListSection>
    );
  }
  return (
    <ListSection>
      <ConfirmedActionRow
        icon="log-out-outline"
        label={t('account.signOut.label')}
        title={t('account.signOut.title')}
        message={
          count > 0 ? t('account.signOut.pendingMessage', { count }) : t('account.signOut.message')
        }
        confirmLabel={t('account.signOut.label')}
        onConfirm={() => dispatch(signOut())}
      />
      <ConfirmedActionRow
        icon="trash-outline"
        label={t('account.deleteAccount.label')}
        title={t('account.deleteAccount.title')}
        message={t('account.deleteAccount.message', { email: user.email })}
        confirmLabel={t('account.deleteAccount.confirm')}
        isDestructive
        onConfirm={() => dispatch(deleteAccount())}
      />
    </ListSection>
  );
}
