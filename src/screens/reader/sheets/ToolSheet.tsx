import { useTranslation } from 'react-i18next';

import { GestureList } from './GestureList';
import { OptionList } from './OptionList';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';

export type Tool = { name: 'options' } | { name: 'gestures' };

interface ToolSheetProps {
  tool: Tool;
  isVisible: boolean;
  onOpenTool: (tool: Tool) => void;
  onClose: () => void;
}

/** One sheet whose content changes, because iOS cannot present a modal while another closes. */
export function ToolSheet({ tool, onOpenTool, ...sheetProps }: ToolSheetProps) {
  const { t } = useTranslation();
  switch (tool.name) {
    case 'options':
      return (
        <BottomSheet {...sheetProps} title={t('reader.options.title')}>
          <OptionList />
          <ListSection>
            <ListRow
              icon="help-circle-outline"
              label={t('reader.gestures.openLabel')}
              onPress={() => onOpenTool({ name: 'gestures' })}
            />
          </ListSection>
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
