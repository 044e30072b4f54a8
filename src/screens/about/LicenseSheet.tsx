import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLicenseText, type License } from './licenses';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import type { ItemSheetProps } from '../../components/useSheetItem';

export function LicenseSheet({ license, ...sheetProps }: ItemSheetProps & { license: License }) {
  const { t } = useTranslation();
  const text = getLicenseText(license);
  return (
    <BottomSheet {...sheetProps} title={license.name} subtitle={license.license}>
      {text === '' ? (
        <AppText color="textMuted" isCentered>
          {t('about.licenses.noText')}
        </AppText>
      ) : (
        <View style={styles.englishBlock}>
          <AppText variant="caption" color="textMuted" selectable style={styles.englishText}>
            {text}
          </AppText>
        </View>
      )}
    </BottomSheet>
  );
}

// A licence is in English, whatever the interface language.
const styles = StyleSheet.create({
  englishBlock: { direction: 'ltr' },
  englishText: { writingDirection: 'ltr' },
});
