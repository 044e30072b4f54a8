import { useTranslation } from 'react-i18next';

import { describeSyncStatus } from './describeSyncStatus';
import { Icon } from '../../components/Icon';
import { ListRowContent } from '../../components/list/ListRowContent';
import { RowNotice } from '../../components/list/RowNotice';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { formatList } from '../../i18n/format';
import { selectIsOnline } from '../../store/connectivity/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTodayDate } from '../../store/plan/selectors';
import { syncRequested } from '../../store/sync/events';
import { selectSyncStatus } from '../../store/sync/slice';

export function SyncStatusRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const isOnline = useAppSelector(selectIsOnline);
  const today = useAppSelector(selectTodayDate);
  const { icon, label, lastSyncedText, problem } = describeSyncStatus(status, { isOnline, today });
  return (
    <>
      <Touchable
        aria-label={formatList([t('account.sync.syncNow'), label].concat(lastSyncedText ?? []))}
        onPress={() => dispatch(syncRequested())}
      >
        <ListRowContent icon={icon} label={label} description={lastSyncedText}>
          {status.isSyncing ? <Spinner /> : isOnline && <Icon name="refresh" color="accent" />}
        </ListRowContent>
      </Touchable>
      {problem && <RowNotice message={problem} />}
    </>
  );
}
