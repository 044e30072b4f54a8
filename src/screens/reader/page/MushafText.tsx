import type { ComponentPropsWithRef } from 'react';
import { Text } from 'react-native';

const NO_BREAK_SPACE = '\u00a0';

/**
 * Text in the Mushaf font, with a space on each side. A phone clips ink at the text's box, and one
 * word in ten has a tail that extends past its advance. Android would clip at a padding too.
 */
export function MushafText({ children, ...textProps }: ComponentPropsWithRef<typeof Text>) {
  return (
    <Text allowFontScaling={false} {...textProps}>
      {/* One string makes one text node in place of three. */}
      {typeof children === 'string' ? (
        NO_BREAK_SPACE + children + NO_BREAK_SPACE
      ) : (
        <>
          {NO_BREAK_SPACE}
          {children}
          {NO_BREAK_SPACE}
        </>
      )}
    </Text>
  );
}
