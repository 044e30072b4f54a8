import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReduceMotionContext = createContext(false);

export function ReduceMotionProvider({ children }: PropsWithChildren) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}

export function useIsReduceMotionEnabled(): boolean {
  return use(ReduceMotionContext);
}
