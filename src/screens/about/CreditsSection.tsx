import { useTranslation } from 'react-i18next';

import { findLibraryLicense, type License, mushafFontLicense } from './licenses';
import { LicenseSheet } from './LicenseSheet';
import { ListRow } from '../../components/list/ListRow';
import { ListRowContent } from '../../components/list/ListRowContent';
import { ListSection } from '../../components/list/ListSection';
import { useSheetItem } from '../../components/useSheetItem';

const CREDITS = [
  { key: 'text', license: undefined },
  { key: 'mushafFont', license: mushafFontLicense },
  { key: 'titleFont', license: findLibraryLicense('@expo-google-fonts/amiri') },
  { key: 'textFont', license: findLibraryLicense('@expo-google-fonts/readex-pro') },
  { key: 'logoFont', license: undefined },
  { key: 'icons', license: undefined },
] as const;

export function CreditsSection() {
  const { t } = useTranslation();
  const sheet = useSheetItem<License>();
  return (
    <ListSection title={t('about.credits.title')}>
      {CREDITS.map(({ key, license }) => {
        const { name, description } = t(`about.credits.${key}`, { returnObjects: true });
        return license ? (
          <ListRow
            key={key}
            label={name}
            description={description}
            onPress={() => sheet.open({ ...license, name })}
          />
        ) : (
          <ListRowContent key={key} label={name} description={description} />
        );
      })}
      {sheet.item && <LicenseSheet {...sheet.sheetProps} license={sheet.item} />}
    </ListSection>
  );
}
