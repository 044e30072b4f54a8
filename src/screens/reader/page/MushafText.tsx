import type { ComponentPropsWithRef } from 'react';
import { Text } from 'react-native';

const NO_BREAK_SPACE = '\u00a0';

interface MushafTextProps extends ComponentPropsWithRef<typeof Text> {
  /** On each side. */
  spaceCount?: number;
}

/**
 * Text in the Mushaf font, with spaces around it. A phone clips ink at the text's box, and one word
 * in ten has a tail that extends past its advance. Android would clip at a padding too.
 */
export function MushafText({ spaceCount = 1, children, ...textProps }: MushafTextProps) {
  const spaces = NO_BREAK_SPACE.repeat(spaceCount);
  return (
    <Text allowFontScaling={false} {...textProps}>
      {/* One string makes one text node in place of three. */}
      {typeof children === 'string' ? (
        spaces + children + spaces
      ) : (
        <>
          {spaces}
          {children}
          {spaces}
        </>
      )}
    </Text>
  );
}
