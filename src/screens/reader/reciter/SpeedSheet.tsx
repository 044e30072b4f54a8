import { useTranslation } from 'react-i18next';

import { OptionGrid } from './OptionGrid';
import { BottomSheet } from '../../../components/BottomSheet';
import type { ItemSheetProps } from '../../../components/useSheetItem';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changeSpeed } from '../../../store/reciter/controlThunks';
import { selectSpeed } from '../../../store/reciter/selectors';

const SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2];

export function SpeedSheet(sheetProps: ItemSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentSpeed = useAppSelector(selectSpeed);

  function applySpeed(speed: number) {
    dispatch(changeSpeed(speed));
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps} title={t('reciter.speed.title')}>
      <OptionGrid
        label={t('reciter.speed.title')}
        isLabelHidden
        columnCount={3}
        options={SPEEDS}
        selectedOption={currentSpeed}
        describeOption={(speed) => ({ label: t('reciter.speed.value', { speed }) })}
        onSelect={applySpeed}
      />
    </BottomSheet>
  );
}
