import { useTranslation } from 'react-i18next';

import { BackupRow } from './BackupRow';
import { GuestRows } from './GuestRows';
import { SyncStatusRow } from './SyncStatusRow';
import { ListRowContent } from '../../components/list/ListRowContent';
import { ListSection } from '../../components/list/ListSection';
import { formatLatinText } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { CoachSettingsRow } from '../coach/CoachSettingsRow';

export function AccountSection() {
  const { t } = useTranslation();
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
          <CoachSettingsRow />
          <BackupRow />
        </>
      ) : (
        <GuestRows />
      )}
    </ListSection>
  );
}
