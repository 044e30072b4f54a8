import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';

interface RadioRowProps extends ListRowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...contentProps }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={contentProps.label}
      aria-checked={isSelected}
      accessibilityHint={contentProps.description}
      onPress={() => onSelect()}
    >
      <ListRowContent {...contentProps}>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          color={isSelected ? 'accent' : 'outline'}
        />
      </ListRowContent>
    </Touchable>
  );
}
