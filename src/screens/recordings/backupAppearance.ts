import type { ChipProps } from '../../components/Chip';
import type { BackupStatus } from '../../domain/recordings';

export const BACKUP_APPEARANCE: Record<BackupStatus, Omit<ChipProps, 'label'>> = {
  unmarked: { icon: 'phone-portrait-outline' },
  signedOut: { icon: 'cloud-offline-outline' },
  backupOff: { icon: 'cloud-offline-outline' },
  waiting: { icon: 'time-outline', color: 'okay' },
  uploading: { icon: 'cloud-upload-outline', color: 'okay' },
  uploaded: { icon: 'cloud-done-outline', color: 'strong' },
  failed: { icon: 'alert-circle-outline', color: 'weak' },
};
