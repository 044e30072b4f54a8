import { useState } from 'react';

import { useAccountAction } from './useAccountAction';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/list/ListRow';

interface ConfirmedActionRowProps {
  icon: IconName;
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<void>;
}

/** A row whose action asks first. The action leaves the screen, which closes the sheet. */
export function ConfirmedActionRow({
  icon,
  label,
  onConfirm,
  ...sheetProps
}: ConfirmedActionRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const action = useAccountAction(onConfirm);

  function openSheet() {
    action.setErrorMessage(undefined);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        isDestructive={sheetProps.isDestructive}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        isLoading={action.isPending}
        errorMessage={action.errorMessage}
        onConfirm={action.run}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
