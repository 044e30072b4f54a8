import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The action has started and cannot be cancelled, so the sheet stays to show its result. */
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onHidden?: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  errorMessage,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} subtitle={message} onClose={() => !isLoading && onCancel()}>
      {errorMessage !== undefined && <Notice variant="error" message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        isDisabled={isLoading}
        onPress={onCancel}
      />
    </BottomSheet>
  );
}
