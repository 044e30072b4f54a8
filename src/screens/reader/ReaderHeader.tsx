import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tool } from './sheets/ToolSheet';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import { getPageJuz } from '../../domain/mushaf/juz';
import { joinDetails } from '../../i18n/format';
import { formatSurahNames } from '../../i18n/surahNames';
import { useRootNavigation } from '../../navigation/routes';

interface ReaderHeaderProps {
  page: number;
  surahNumbers: readonly number[];
  onOpenTool: (tool: Tool) => void;
}

export const ReaderHeader = memo(function ReaderHeader({
  page,
  surahNumbers,
  onOpenTool,
}: ReaderHeaderProps) {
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
          onPress={() => onOpenTool({ name: 'options' })}
        />
      }
    />
  );
});
