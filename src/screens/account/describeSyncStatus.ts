import type { IconName } from '../../components/Icon';
import { type LocalDate, toLocalDate } from '../../domain/dates';
import { formatInstant } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { SyncStatus } from '../../store/sync/slice';

interface SyncDescription {
  icon: IconName;
  label: string;
  lastSyncedText: string | undefined;
  /** Says why changes are waiting. */
  problem: string | undefined;
}

export function describeSyncStatus(
  status: SyncStatus,
  { isOnline, today }: { isOnline: boolean; today: LocalDate },
): SyncDescription {
  const { isSyncing, pendingCount: count, lastSyncedAt } = status;
  const problem = describeProblem(status, isOnline);
  const lastSyncedText = lastSyncedAt === null ? undefined : describeLastSync(lastSyncedAt, today);
  const details = { problem, lastSyncedText };
  const icon = problem ? 'cloud-offline-outline' : 'cloud-outline';

  if (isSyncing) return { ...details, icon, label: i18n.t('account.sync.syncing') };
  if (count > 0) return { ...details, icon, label: i18n.t('account.sync.pending', { count }) };
  if (problem) return { ...details, icon, label: i18n.t('account.sync.nothingPending') };
  return { ...details, icon: 'cloud-done-outline', label: i18n.t('account.sync.upToDate') };
}

function describeProblem({ failure, rejectedCount }: SyncStatus, isOnline: boolean) {
  if (!isOnline) return i18n.t('account.sync.offline');
  if (failure) return i18n.t(`account.sync.${failure}`);
  return rejectedCount > 0 ? i18n.t('account.sync.rejected', { count: rejectedCount }) : undefined;
}

function describeLastSync(lastSyncedAt: number, today: LocalDate): string {
  const time = formatInstant(lastSyncedAt, 'time');
  if (toLocalDate(lastSyncedAt) === today) return i18n.t('account.sync.lastSyncedToday', { time });
  return i18n.t('account.sync.lastSyncedOn', {
    date: formatInstant(lastSyncedAt, 'dayMonth'),
    time,
  });
}
