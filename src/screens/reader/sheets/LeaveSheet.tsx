import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { ItemSheetProps } from '../../../components/useSheetItem';

interface LeaveSheetProps extends ItemSheetProps {
  isTimerRunning: boolean;
  onConfirm: () => void;
}

export function LeaveSheet({ isTimerRunning, onClose, ...sheetProps }: LeaveSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('reader.leave.title')}
      message={t(isTimerRunning ? 'reader.leave.timerMessage' : 'reader.leave.marksMessage')}
      confirmLabel={t('reader.leave.confirm')}
      cancelLabel={t('reader.leave.cancel')}
      isDestructive
      onCancel={onClose}
    />
  );
}
