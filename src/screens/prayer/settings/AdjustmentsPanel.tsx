import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PanelProps } from './types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRowContent } from '../../../components/list/ListRowContent';
import { ListSection } from '../../../components/list/ListSection';
import { Notice } from '../../../components/Notice';
import { Stepper } from '../../../components/Stepper';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { getTimetable } from '../../../domain/prayer/timetable';
import {
  MAX_ADJUSTMENT_MINUTES,
  PRAYER_NAMES,
  type PrayerName,
  type PrayerTime,
} from '../../../domain/prayer/types';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { formatAdjustment, formatPrayerTime } from '../../../i18n/prayerFormats';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPrayerOptions } from '../../../store/location/selectors';
import { selectTodayDate } from '../../../store/plan/selectors';
import { selectSettings } from '../../../store/settings/selectors';
import { changeSetting } from '../../../store/settings/thunks';
import { spacing } from '../../../theme/tokens';

/** Edits a draft of the adjustments, and previews today's times with it. */
export function AdjustmentsPanel({ onDone }: PanelProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectTodayDate);
  const options = useAppSelector(selectPrayerOptions);
  const [draft, setDraft] = useState(useAppSelector(selectSettings).prayerAdjustments);
  const times = options ? getTimetable(today, { ...options, prayerAdjustments: draft }).times : [];
  const saveDraft = useAsyncAction(async () => {
    await dispatch(changeSetting('prayerAdjustments', draft));
    onDone();
  });
  return (
    <>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('prayer.adjustments.description')}
      </AppText>
      <ListSection>
        {PRAYER_NAMES.map((prayerName) => (
          <AdjustmentRow
            key={prayerName}
            prayerName={prayerName}
            preview={times.find(({ name }) => name === prayerName)}
            minutes={draft[prayerName]}
            onChange={(minutes) => setDraft({ ...draft, [prayerName]: minutes })}
          />
        ))}
      </ListSection>
      {saveDraft.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
      <View style={styles.buttons}>
        <Button
          label={t('prayer.adjustments.reset')}
          variant="secondary"
          onPress={() => setDraft(DEFAULT_SETTINGS.prayerAdjustments)}
          style={styles.button}
        />
        <Button
          label={t('common.save')}
          isLoading={saveDraft.isPending}
          onPress={saveDraft.run}
          style={styles.button}
        />
      </View>
    </>
  );
}

interface AdjustmentRowProps {
  prayerName: PrayerName;
  /** Today's adjusted time, if a location is set. */
  preview?: PrayerTime;
  minutes: number;
  onChange: (minutes: number) => void;
}

function AdjustmentRow({ prayerName, preview, minutes, onChange }: AdjustmentRowProps) {
  const { t } = useTranslation();
  const name = t(`prayer.names.${prayerName}`);
  return (
    <ListRowContent label={name} description={preview && formatPrayerTime(preview)}>
      <Stepper
        value={minutes}
        valueText={formatAdjustment(minutes)}
        min={-MAX_ADJUSTMENT_MINUTES}
        max={MAX_ADJUSTMENT_MINUTES}
        decreaseLabel={t('prayer.adjustments.decrease', { name })}
        increaseLabel={t('prayer.adjustments.increase', { name })}
        onChange={onChange}
      >
        <AppText
          variant="captionBold"
          color={minutes === 0 ? 'textMuted' : 'accent'}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCentered
          style={styles.minutes}
        >
          {formatAdjustment(minutes)}
        </AppText>
      </Stepper>
    </ListRowContent>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
  // Fits `+60 min`, so that the stepper's buttons do not move as the value changes.
  minutes: { width: 56 },
});
