import { useTranslation } from 'react-i18next';

import { PageSheet } from './PageSheet';
import { StrengthSummary } from './StrengthSummary';
import { JuzGrid } from '../../components/pageGrid/JuzGrid';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { useSheetItem } from '../../components/useSheetItem';
import { useRootNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import {
  selectMemorizedJuzNumbers,
  selectStrengthMapPages,
  selectStrengthsByPage,
} from '../../store/progress/selectors';

export function MemorizedScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const juzNumbers = useAppSelector(selectMemorizedJuzNumbers);
  const pages = useAppSelector(selectStrengthMapPages);
  const strengths = useAppSelector(selectStrengthsByPage);
  const pageSheet = useSheetItem<number>();
  const openEditor = () => navigation.navigate('EditPages', { juz: Math.min(...juzNumbers) });
  return (
    <Screen>
      <ScreenHeader title={t('memorized.title')} />
      <Sheet>
        <JuzGrid
          pages={pages}
          header={<StrengthSummary onEdit={openEditor} />}
          getPageState={(page) => strengths.get(page) ?? 'unmemorized'}
          onPressPage={pageSheet.open}
        />
      </Sheet>
      {pageSheet.item !== null && <PageSheet {...pageSheet.sheetProps} page={pageSheet.item} />}
    </Screen>
  );
}
