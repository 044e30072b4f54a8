import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import { getPageJuz } from '../../domain/mushaf/juz';
import { joinDetails } from '../../i18n/format';
import { formatSurahNames } from '../../i18n/surahNames';
import { useRootNavigation } from '../../navigation/routes';

interface ReaderHeaderProps {
  page: number;
  surahNumbers: readonly number[];
  onOpenOptions: () => void;
}

export function ReaderHeader({ page, surahNumbers, onOpenOptions }: ReaderHeaderProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StackHeader
      title={formatSurahNames(surahNumbers)}
      subtitle={joinDetails(t('common.page', { page }), t('common.juz', { juz: getPageJuz(page) }))}
      onBack={navigation.goBack}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('reader.options.title')}
          onPress={() => onOpenOptions()}
        />
      }
    />
  );
}
