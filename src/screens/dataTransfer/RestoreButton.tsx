import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportRow } from './ImportRow';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { RowNotice } from '../../components/list/RowNotice';
import { TextButton } from '../../components/TextButton';
import { useRootNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { signOut } from '../../store/session/signInThunks';
import { useAccountAction } from '../account/useAccountAction';

/** Setup's way to an existing history: an export file, or an account. */
export function RestoreButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const email = useAppSelector(selectUser)?.email;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isSignInChosenRef = useRef(false);
  const signOutAction = useAccountAction(() => dispatch(signOut()));

  function closeSheet(isSignInChosen: boolean) {
    isSignInChosenRef.current = isSignInChosen;
    setIsSheetVisible(false);
  }

  return (
    <>
      <TextButton
        icon="cloud-download-outline"
        label={t('dataTransfer.restore.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('dataTransfer.restore.title')}
        subtitle={
          email
            ? t('dataTransfer.restore.accountMessage', { email })
            : t('dataTransfer.restore.guestMessage')
        }
        onClose={() => closeSheet(false)}
        // A field cannot take the focus while a modal is open.
        onHidden={() => isSignInChosenRef.current && navigation.navigate('SignIn')}
      >
        <ListSection>
          {email ? (
            <ListRow
              icon="log-out-outline"
              label={t('account.signOut.label')}
              onPress={signOutAction.run}
            />
          ) : (
            <ListRow
              icon="mail-outline"
              label={t('account.signIn.action')}
              description={t('dataTransfer.restore.signInDescription')}
              onPress={() => closeSheet(true)}
            />
          )}
          {signOutAction.errorMessage && (
            <RowNotice variant="error" message={signOutAction.errorMessage} />
          )}
          <ImportRow />
        </ListSection>
      </BottomSheet>
    </>
  );
}
