import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { Rating } from '../domain/entries';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { useIsCompact } from '../theme/useIsCompact';

const OPTIONS = [
  { rating: 'weak', icon: 'alert-circle' },
  { rating: 'okay', icon: 'remove-circle' },
  { rating: 'strong', icon: 'checkmark-circle' },
] as const;

interface RatingPickerProps {
  /** The rating to outline, when an entry is rated again. */
  currentRating?: Rating;
  onSelect: (rating: Rating) => void;
}

export function RatingPicker({ currentRating, onSelect }: RatingPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hintVariant = useIsCompact() ? 'label' : 'caption';
  return (
    <View style={styles.options}>
      {OPTIONS.map(({ rating, icon }) => (
        <Touchable
          key={rating}
          role={currentRating ? 'radio' : 'button'}
          aria-checked={currentRating && rating === currentRating}
          aria-label={t(`common.strength.${rating}`)}
          accessibilityHint={t(`common.ratingHint.${rating}`)}
          onPress={() => onSelect(rating)}
          style={[styles.option, rating === currentRating && styles.currentOption]}
        >
          <Icon name={icon} size={30} color={rating} />
          <AppText variant="bodyBold">{t(`common.strength.${rating}`)}</AppText>
          <AppText variant={hintVariant} color="textMuted" isCentered>
            {t(`common.ratingHint.${rating}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.cardBackground,
    backgroundColor: colors.cardBackground,
  },
  currentOption: { borderColor: colors.accent },
}));
