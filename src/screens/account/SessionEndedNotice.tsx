import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { eraseDeviceData, keepDataAsGuest } from '../../store/session/deletionThunks';
import { selectRejectedAccount } from '../../store/session/selectors';

/** Tells a user on Welcome why the server ended the session. */
export function SessionEndedNotice() {
  const { t } = useTranslation();
  const account = useAppSelector(selectRejectedAccount);
  if (!account?.user.email) return null;

  const { id, email } = account.user;
  if (account.rejection === 'accountDeleted')
    return <DeletedAccountOffer userId={id} email={email} />;
  return <Notice message={t('account.sessionExpired', { email })} />;
}

function DeletedAccountOffer({ userId, email }: { userId: string; email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(true);
  const eraseAction = useAsyncAction(() => dispatch(eraseDeviceData(userId)));
  const keepAction = useAsyncAction(() => dispatch(keepDataAsGuest(userId)));
  return (
    <>
      <Notice
        message={t('account.deletedElsewhere.notice')}
        action={{
          label: t('account.deletedElsewhere.options'),
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('account.deletedElsewhere.title')}
        subtitle={t('account.deletedElsewhere.message', { email })}
        onClose={() => setIsSheetVisible(false)}
      >
        {(eraseAction.hasFailed || keepAction.hasFailed) && (
          <Notice variant="error" message={t('common.saveFailed')} />
        )}
        <Button
          label={t('account.deletedElsewhere.keep')}
          isDisabled={eraseAction.isPending}
          isLoading={keepAction.isPending}
          onPress={keepAction.run}
        />
        <Button
          label={t('account.deletedElsewhere.erase')}
          variant="destructive"
          isDisabled={keepAction.isPending}
          isLoading={eraseAction.isPending}
          onPress={eraseAction.run}
        />
      </BottomSheet>
    </>
  );
}
