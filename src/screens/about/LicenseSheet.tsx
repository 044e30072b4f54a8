import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLicenseText, type License } from './licenses';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { LeftToRightView } from '../../components/LeftToRightView';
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
        <LeftToRightView>
          <AppText variant="caption" color="textMuted" selectable style={styles.englishText}>
            {text}
          </AppText>
        </LeftToRightView>
      )}
    </BottomSheet>
  );
}

// A licence is in English, whatever the interface language.
const styles = StyleSheet.create({
  englishText: { writingDirection: 'ltr' },
});
