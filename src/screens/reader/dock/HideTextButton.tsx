import { useTranslation } from 'react-i18next';

import { DockButton } from './DockButton';

interface HideTextButtonProps {
  isTextHidden: boolean;
  onPress: () => void;
}

export function HideTextButton({ isTextHidden, onPress }: HideTextButtonProps) {
  const { t } = useTranslation();
  return (
    <DockButton
      label={t(isTextHidden ? 'reader.dock.showText' : 'reader.dock.hideText')}
      icon={isTextHidden ? 'eye' : 'eye-off-outline'}
      color={isTextHidden ? 'accent' : 'text'}
      onPress={onPress}
    />
  );
}
