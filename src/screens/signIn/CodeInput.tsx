import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createRange } from '../../domain/createRange';
import { CODE_LENGTH, extractCode } from '../../domain/signInInput';
import { isRtl } from '../../i18n/i18n';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';

const CELL_INDEXES = createRange(0, CODE_LENGTH - 1);

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** A cell for each digit, under one invisible field that takes typing, pasting and autofill. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={[styles.cells, isRtl() && styles.rtlCells]}>
        {CELL_INDEXES.map((index) => {
          const isActive = isFocused && index === code.length;
          return (
            <View
              key={index}
              style={[styles.cell, isActive && styles.activeCell, isInvalid && styles.invalidCell]}
            >
              {isActive && <View style={styles.caret} />}
              {index < code.length && (
                <AppText variant="figure" maxFontSizeMultiplier={1.2}>
                  {code[index]}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  // Digits are read from left to right in every language.
  rtlCells: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.controlBackground,
  },
  activeCell: { borderColor: colors.accent },
  invalidCell: { borderColor: colors.weak },
  caret: { width: 2, height: 24, backgroundColor: colors.accent },
  input: {
    // iOS sends no touch to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    color: 'transparent',
    // With text this small, any tap puts the caret after the last digit.
    fontSize: 1,
  },
}));
