import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

/** In Readex Pro, the top strokes of these two digits join into one unreadable shape. */
const TOUCHING_DIGITS = /(٢٦)/;

/** Adds the gap as a style, since a space character would change what a screen reader says. */
export function separateTouchingDigits(text: ReactNode): ReactNode {
  if (typeof text !== 'string' || !TOUCHING_DIGITS.test(text)) return text;
  return text.split(TOUCHING_DIGITS).map((part, index) => (
    <Text key={index} style={TOUCHING_DIGITS.test(part) && styles.spaced}>
      {part}
    </Text>
  ));
}

const styles = StyleSheet.create({ spaced: { letterSpacing: 1.25 } });
