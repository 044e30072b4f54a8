import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { libraryLicenses, type License } from './licenses';
import { LicenseSheet } from './LicenseSheet';
import { ListRow } from '../../components/list/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { useSheetItem } from '../../components/useSheetItem';
import { formatLatinText } from '../../i18n/format';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function LicensesScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const sheet = useSheetItem<License>();
  return (
    <Screen>
      <StackHeader
        title={t('about.licenses.title')}
        subtitle={t('about.licenses.libraryCount', { count: libraryLicenses.length })}
        onBack={navigation.goBack}
      />
      <Sheet>
        <FlashList
          data={libraryLicenses}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => (
            <ListRow
              label={formatLatinText(item.name)}
              description={item.license}
              onPress={() => sheet.open({ ...item, name: formatLatinText(item.name) })}
            />
          )}
          style={styles.list}
          contentContainerStyle={{
            paddingHorizontal: spacing.gutter,
            paddingBottom: insets.bottom,
          }}
        />
      </Sheet>
      {sheet.item && <LicenseSheet {...sheet.sheetProps} license={sheet.item} />}
    </Screen>
  );
}

// Each row draws a divider above itself; the sheet clips that of the first row.
const styles = StyleSheet.create({ list: { marginTop: -1 } });
