import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import {
  type Axis,
  type Coordinates,
  type CoordinateTexts,
  parseCoordinate,
  splitCoordinatePair,
} from '../../../domain/prayer/coordinates';
import { localizeNumber } from '../../../i18n/i18n';
import { spacing } from '../../../theme/tokens';

const MAX_TEXT_LENGTH = 80;
// The numeric keypad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinatesFormProps {
  initialCoordinates: Coordinates | null;
  onSubmit: (coordinates: Coordinates) => void;
}

export function CoordinatesForm({ initialCoordinates, onSubmit }: CoordinatesFormProps) {
  const { t } = useTranslation();
  const longitudeRef = useRef<TextInput>(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [texts, setTexts] = useState<CoordinateTexts>({
    lat: localizeNumber(initialCoordinates?.lat.toFixed(4) ?? ''),
    lng: localizeNumber(initialCoordinates?.lng.toFixed(4) ?? ''),
  });

  function changeText(axis: Axis, text: string) {
    // A pair that is typed key by key is split on submission, when it is complete.
    const isPasted = text.length > texts[axis].length + 1;
    const pair = isPasted ? splitCoordinatePair(text) : null;
    setTexts(pair ?? { ...texts, [axis]: text });
  }

  function submitForm() {
    const finalTexts = (texts.lng === '' && splitCoordinatePair(texts.lat)) || texts;
    const lat = parseCoordinate(finalTexts.lat, 'lat');
    const lng = parseCoordinate(finalTexts.lng, 'lng');
    setTexts(finalTexts);
    if (lat.error || lng.error) setAreErrorsVisible(true);
    else onSubmit({ lat: lat.degrees, lng: lng.degrees });
  }

  function getFieldProps(axis: Axis) {
    const { error } = parseCoordinate(texts[axis], axis);
    return {
      label: t(`prayer.location.${axis}.label`),
      placeholder: t(`prayer.location.${axis}.placeholder`),
      errorMessage: areErrorsVisible && error ? t(`prayer.location.${axis}.${error}`) : undefined,
      value: texts[axis],
      onChangeText: (text: string) => changeText(axis, text),
      keyboardType: KEYBOARD_TYPE,
      maxLength: MAX_TEXT_LENGTH,
      autoCorrect: false,
      isLeftToRight: true,
    } as const;
  }

  return (
    <>
      <View style={styles.fields}>
        <View style={styles.field}>
          <TextField
            {...getFieldProps('lat')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => longitudeRef.current?.focus()}
          />
        </View>
        <View style={styles.field}>
          <TextField
            {...getFieldProps('lng')}
            ref={longitudeRef}
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </View>
      </View>
      <AppText variant="caption" color="textMuted">
        {t('prayer.location.formHint')}
      </AppText>
      <Button label={t('prayer.location.save')} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
