import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupRow } from './BackupRow';
import { SyncStatusRow } from './SyncStatusRow';
import { ListRow } from '../../components/list/ListRow';
import { ListRowContent } from '../../components/list/ListRowContent';
import { ListSection } from '../../components/list/ListSection';
import { formatLatinText } from '../../i18n/format';
import { useRootNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';

/** `children` are the rows of other features that need an account. */
export function AccountSection({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const email = useAppSelector(selectUser)?.email;
  return (
    <ListSection title={t('account.section')}>
      {email ? (
        <>
          <ListRowContent
            icon="person-circle-outline"
            label={t('account.signedIn')}
            description={formatLatinText(email)}
          />
          <SyncStatusRow />
        </>
      ) : (
        <ListRow
          icon="person-circle-outline"
          label={t('account.signIn.action')}
          description={t('account.guestHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {children}
      <BackupRow />
    </ListSection>
  );
}
