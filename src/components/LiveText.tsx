import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/**
 * Text that a screen reader announces when it appears or changes.
 * iOS ignores `aria-live`, and Android ignores it on `Text`.
 */
export function LiveText({ children, ...textProps }: AppTextProps & { children: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return <AppText {...textProps}>{children}</AppText>;
}
