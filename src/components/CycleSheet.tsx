import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppSlider } from './AppSlider';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Card } from './Card';
import { CycleSuggestion } from './CycleSuggestion';
import { Notice } from './Notice';
import { Stepper } from './Stepper';
import { getQuota } from '../domain/schedule/quota';
import { MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '../domain/settings';
import { joinDetails } from '../i18n/format';
import { spacing } from '../theme/tokens';

/** Larger text would not fit between the stepper's buttons. */
const MAX_FONT_SCALE = 1.15;

interface CycleFormProps {
  initialCycleDays: number;
  pageCount: number;
  errorMessage?: string;
  onConfirm: (cycleDays: number) => void;
}

interface CycleSheetProps extends CycleFormProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Edits a draft of the cycle length, and reports it only on confirmation. */
export function CycleSheet({ isVisible, onClose, ...formProps }: CycleSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cycle.title')}
      subtitle={t('cycle.description')}
      onClose={onClose}
    >
      <CycleForm {...formProps} />
    </BottomSheet>
  );
}

function CycleForm({ initialCycleDays, pageCount, errorMessage, onConfirm }: CycleFormProps) {
  const { t } = useTranslation();
  const [cycleDays, setCycleDays] = useState(initialCycleDays);
  const cycleText = t('common.dayCount', { count: cycleDays });
  const quotaText =
    pageCount > 0 ? t('common.pagesPerDay', { count: getQuota(pageCount, cycleDays) }) : null;
  return (
    <>
      <Card style={styles.card}>
        <Stepper
          value={cycleDays}
          valueText={joinDetails(cycleText, quotaText)}
          min={MIN_CYCLE_DAYS}
          max={MAX_CYCLE_DAYS}
          decreaseLabel={t('cycle.decrease')}
          increaseLabel={t('cycle.increase')}
          onChange={setCycleDays}
        >
          <AppText variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {cycleText}
          </AppText>
          {quotaText !== null && (
            <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {quotaText}
            </AppText>
          )}
        </Stepper>
        <AppSlider
          accessibilityLabel={t('cycle.title')}
          aria-valuenow={cycleDays}
          minimumValue={MIN_CYCLE_DAYS}
          maximumValue={MAX_CYCLE_DAYS}
          step={1}
          value={cycleDays}
          onValueChange={setCycleDays}
        />
      </Card>
      <CycleSuggestion pageCount={pageCount} cycleDays={cycleDays} onAccept={setCycleDays} />
      {errorMessage !== undefined && <Notice variant="error" message={errorMessage} />}
      <Button label={t('common.done')} onPress={() => onConfirm(cycleDays)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
});
