import { type ComponentType, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface TabPanelProps {
  isSelected: boolean;
  component: ComponentType;
}

/**
 * Mounts `component` when first selected, and then keeps its state and scroll position.
 * It hides by opacity, because `display: 'none'` would make a list measure its rows again.
 */
export function TabPanel({ isSelected, component: Content }: TabPanelProps) {
  const [isMounted, setIsMounted] = useState(isSelected);
  const content = useMemo(() => <Content />, [Content]);
  if (isSelected && !isMounted) setIsMounted(true);

  return (
    <View
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, !isSelected && styles.hidden]}
      collapsable={false}
    >
      {isMounted && content}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 } });
