import { ListRow } from '../../src/components/list/ListRow';
import { ListSection } from '../../src/components/list/ListSection';
import { RowNotice } from '../../src/components/list/RowNotice';
import { useAccountAction } from '../../src/screens/account/useAccountAction';
import { useAppDispatch } from '../../src/store/hooks';
import { requestCode, signOut, verifyCode } from '../../src/store/session/signInThunks';
import type { AppThunk } from '../../src/store/types';

const TEST_EMAILS = ['maryam@example.com', 'yusuf@example.com'];

/** Signs in through the real routes, and reads the code from the dev server's mailer. */
function signInWithDevCode(email: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(signOut());
    await dispatch(requestCode(email));
    const query = new URLSearchParams({ email });
    const response = await services.fetch(`${services.apiUrl}/dev/last-code?${query}`);
    const { code }: { code: string } = await response.json();
    await dispatch(verifyCode(email, code));
  };
}

export function TestLoginSection({ onSignedIn }: { onSignedIn: () => void }) {
  const dispatch = useAppDispatch();
  const signInAction = useAccountAction(async (email: string) => {
    await dispatch(signInWithDevCode(email));
    onSignedIn();
  });
  return (
    <ListSection title="Test logins">
      {TEST_EMAILS.map((email) => (
        <ListRow
          key={email}
          label={email}
          isLoading={signInAction.isPending}
          onPress={() => signInAction.run(email)}
        />
      ))}
      {signInAction.errorMessage && (
        <RowNotice variant="error" message={signInAction.errorMessage} />
      )}
    </ListSection>
  );
}
