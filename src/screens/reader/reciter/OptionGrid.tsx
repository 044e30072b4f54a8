import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../theme/tokens';

const CELL_MARGIN = 3;

interface OptionAppearance {
  label: string;
  /** Shown in place of `label`, which screen readers still get. */
  shortLabel?: string;
  icon?: IconName;
}

interface OptionGridProps<Option> {
  label: string;
  isLabelHidden?: boolean;
  columnCount: number;
  options: readonly Option[];
  selectedOption: Option | undefined;
  describeOption: (option: Option) => OptionAppearance;
  onSelect: (option: Option) => void;
}

/** A radio group of equal cells. */
export function OptionGrid<Option>({
  label: groupLabel,
  isLabelHidden,
  columnCount,
  options,
  selectedOption,
  describeOption,
  onSelect,
}: OptionGridProps<Option>) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!isLabelHidden && (
        <AppText variant="caption" color="textMuted" style={styles.label}>
          {groupLabel}
        </AppText>
      )}
      <View role="radiogroup" aria-label={groupLabel} style={styles.grid}>
        {options.map((option) => {
          const { label, shortLabel = label, icon } = describeOption(option);
          const isSelected = option === selectedOption;
          const color = isSelected ? 'controlBackground' : 'text';
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
              style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
            >
              <View style={[styles.cell, isSelected && styles.selectedCell]}>
                {icon ? (
                  <Icon name={icon} size={22} color={color} />
                ) : (
                  <AppText
                    variant={isSelected ? 'bodyBold' : 'body'}
                    color={color}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                  >
                    {shortLabel}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.xxs },
  label: { paddingHorizontal: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_MARGIN },
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    margin: CELL_MARGIN,
    borderRadius: radii.cell,
    backgroundColor: colors.cardBackground,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
