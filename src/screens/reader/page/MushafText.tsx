import type { ComponentPropsWithRef } from 'react';
import { Text } from 'react-native';

const NO_BREAK_SPACE = '\u00a0';

interface MushafTextProps extends ComponentPropsWithRef<typeof Text> {
  children: string | undefined;
}

/**
 * Text in the Mushaf font, with a space on each side. A phone clips ink at the text's box, and one
 * word in ten has a tail that extends past its advance. Android would clip at a padding too.
 */
export function MushafText({ children = '', ...textProps }: MushafTextProps) {
  return (
    <Text allowFontScaling={false} {...textProps}>
      {NO_BREAK_SPACE + children + NO_BREAK_SPACE}
    </Text>
  );
}
