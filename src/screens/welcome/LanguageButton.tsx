import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { showSaveFailure } from '../../components/toast';
import { isArabic } from '../../i18n/i18n';
import { useAppDispatch } from '../../store/hooks';
import { chooseLanguage } from '../../store/language/thunks';
import { spacing } from '../../theme/tokens';

/** Switches to the other language, which Settings offers only after Setup. */
export function LanguageButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherLanguage = isArabic() ? 'en' : 'ar';
  return (
    <PillButton
      label={t(`language.names.${otherLanguage}`)}
      accessibilityHint={t('language.title')}
      onPress={() => void dispatch(chooseLanguage(otherLanguage)).catch(showSaveFailure)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.xs, end: spacing.lg },
});
