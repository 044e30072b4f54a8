import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoordinatesForm } from './CoordinatesForm';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRowContent } from '../../../components/list/ListRowContent';
import { ListSection } from '../../../components/list/ListSection';
import { Notice } from '../../../components/Notice';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useIsKeyboardVisible } from '../../../components/useIsKeyboardVisible';
import type { Coordinates } from '../../../domain/prayer/coordinates';
import { formatCoordinates } from '../../../i18n/prayerFormats';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCoordinates, selectLocation } from '../../../store/location/selectors';
import { coordinatesEntered, locationCleared } from '../../../store/location/slice';
import { locateDevice, type LocateResult } from '../../../store/location/thunks';
import { spacing } from '../../../theme/tokens';
import type { PanelProps } from '../settings/types';

/** Explains why Dawr needs a location before any system prompt, and offers typed coordinates. */
export function LocationPanel({ onDone }: PanelProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useServices();
  const coordinates = useAppSelector(selectCoordinates);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isFormVisible, setIsFormVisible] = useState(false);
  const [result, setResult] = useState<LocateResult>();

  const locatePhone = useAsyncAction(async () => {
    const newResult = await dispatch(locateDevice());
    setResult(newResult);
    if (newResult === 'located') onDone();
    else setIsFormVisible(true);
  });

  function saveCoordinates(newCoordinates: Coordinates) {
    dispatch(coordinatesEntered(newCoordinates));
    onDone();
  }

  return (
    <>
      <View style={[styles.introduction, isFormVisible && isKeyboardVisible && styles.hidden]}>
        {!isFormVisible && (
          <>
            <AppText variant="caption" color="textMuted" isCentered>
              {t('prayer.location.rationale')}
            </AppText>
            <CurrentLocation />
          </>
        )}
        <Button
          label={t('prayer.location.locate')}
          variant={isFormVisible ? 'secondary' : 'primary'}
          startIcon="locate"
          isLoading={locatePhone.isPending}
          onPress={locatePhone.run}
        />
        {result === 'denied' && (
          <Notice
            message={t('prayer.location.denied')}
            action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
          />
        )}
        {(result === 'unavailable' || locatePhone.hasFailed) && (
          <Notice variant="error" message={t('prayer.location.unavailable')} />
        )}
      </View>
      {isFormVisible ? (
        <CoordinatesForm initialCoordinates={coordinates} onSubmit={saveCoordinates} />
      ) : (
        <Button
          label={t('prayer.location.enter')}
          variant="secondary"
          onPress={() => setIsFormVisible(true)}
        />
      )}
    </>
  );
}

function CurrentLocation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { coordinates, isAutomatic } = useAppSelector(selectLocation);
  if (!coordinates) return null;
  return (
    <ListSection>
      <ListRowContent
        icon="location"
        label={formatCoordinates(coordinates)}
        description={t(isAutomatic ? 'prayer.location.automatic' : 'prayer.location.manual')}
      >
        <IconButton
          icon="trash-outline"
          iconSize={20}
          color="textMuted"
          label={t('prayer.location.remove')}
          onPress={() => dispatch(locationCleared())}
        />
      </ListRowContent>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingTop: spacing.xs },
  // Leaves the space above the keyboard to the form.
  hidden: { display: 'none' },
});
