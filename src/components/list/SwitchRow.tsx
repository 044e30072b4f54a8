import { SwitchIndicator } from '../SwitchIndicator';
import { Touchable } from '../Touchable';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';

interface SwitchRowProps extends ListRowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, isDisabled, onChange, ...contentProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.label}
      aria-checked={isOn}
      accessibilityHint={contentProps.description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRowContent {...contentProps}>
        <SwitchIndicator isOn={isOn} />
      </ListRowContent>
    </Touchable>
  );
}
