import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { selectThemeName, themeSelected } from '../../store/appearance/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { THEME_NAMES, themes } from '../../theme/themes';
import { sizes, spacing } from '../../theme/tokens';

const SWATCH_SIZE = 38;

export function ThemeSwatches() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedName = useAppSelector(selectThemeName);
  return (
    <View role="radiogroup" aria-label={t('appearance.theme')} style={styles.swatches}>
      {THEME_NAMES.map((name) => {
        const isSelected = name === selectedName;
        const backgroundColor = themes[name].primary;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`appearance.themeNames.${name}`)}
            aria-checked={isSelected}
            onPress={() => dispatch(themeSelected(name))}
            style={styles.touchArea}
          >
            <View style={[styles.swatch, isSelected && styles.selected, { backgroundColor }]}>
              {isSelected && <Icon name="checkmark" />}
              {!isSelected && name === 'night' && <Icon name="moon" size={15} color="textMuted" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: { flexDirection: 'row', marginHorizontal: -spacing.sm, paddingVertical: spacing.sm },
  touchArea: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
}));
