import { useTranslation } from 'react-i18next';

import { GestureList } from './GestureList';
import { OptionList } from './OptionList';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';
import type { ItemSheetProps } from '../../../components/useSheetItem';
import { SimilarWording } from '../similar/SimilarWording';

export type Tool =
  { name: 'options' } | { name: 'gestures' } | { name: 'similar'; verseKeys: string[] };

interface ToolSheetProps extends ItemSheetProps {
  tool: Tool;
  page: number;
  memorizedVerseKeys: string[];
  onOpenTool: (tool: Tool) => void;
}

/** One sheet whose content changes, because iOS cannot present a modal while another closes. */
export function ToolSheet({
  tool,
  page,
  memorizedVerseKeys,
  onOpenTool,
  ...sheetProps
}: ToolSheetProps) {
  const { t } = useTranslation();
  switch (tool.name) {
    case 'options':
      return (
        <BottomSheet {...sheetProps} title={t('reader.options.title')}>
          <OptionList />
          <ListSection>
            <ListRow
              icon="swap-horizontal-outline"
              label={t('reader.similar.title')}
              onPress={() => onOpenTool({ name: 'similar', verseKeys: memorizedVerseKeys })}
            />
            <ListRow
              icon="help-circle-outline"
              label={t('reader.gestures.openLabel')}
              onPress={() => onOpenTool({ name: 'gestures' })}
            />
          </ListSection>
        </BottomSheet>
      );
    case 'similar':
      return (
        <BottomSheet {...sheetProps} title={t('reader.similar.title')}>
          <SimilarWording key={tool.verseKeys.join()} page={page} verseKeys={tool.verseKeys} />
        </BottomSheet>
      );
    case 'gestures':
      return (
        <BottomSheet
          {...sheetProps}
          title={t('reader.gestures.title')}
          subtitle={t('reader.gestures.subtitle')}
        >
          <GestureList />
          <Button label={t('reader.gestures.confirm')} onPress={sheetProps.onClose} />
        </BottomSheet>
      );
  }
}
