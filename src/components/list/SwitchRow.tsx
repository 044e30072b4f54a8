import { SwitchIndicator } from '../SwitchIndicator';
import { Touchable } from '../Touchable';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';

interface SwitchRowProps extends ListRowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.label}
      aria-checked={isOn}
      accessibilityHint={contentProps.description}
      onPress={() => onChange(!isOn)}
    >
      <ListRowContent {...contentProps}>
        <SwitchIndicator isOn={isOn} />
      </ListRowContent>
    </Touchable>
  );
}
