import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';

interface LeaveSheetProps {
  isVisible: boolean;
  isTimerRunning: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function LeaveSheet({ isTimerRunning, ...sheetProps }: LeaveSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('reader.leave.title')}
      message={t(isTimerRunning ? 'reader.leave.timerMessage' : 'reader.leave.marksMessage')}
      confirmLabel={t('reader.leave.confirm')}
      cancelLabel={t('reader.leave.cancel')}
      isDestructive
    />
  );
}
