import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** The content of `children`, as one text. */
  announcement: string;
}

/**
 * A view whose changes a screen reader announces. Unlike `LiveText`, it is silent when it appears.
 * iOS ignores `aria-live`, and on Android React Native flattens a view that has only that prop.
 */
export function LiveRegion({ announcement, ...viewProps }: LiveRegionProps) {
  const previousAnnouncementRef = useRef(announcement);

  useEffect(() => {
    if (announcement === previousAnnouncementRef.current) return;
    previousAnnouncementRef.current = announcement;
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return <View {...viewProps} />;
}
