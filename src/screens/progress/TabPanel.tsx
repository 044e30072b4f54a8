import { type ComponentType, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLatch } from '../../components/useLatch';

interface TabPanelProps {
  isSelected: boolean;
  component: ComponentType;
}

/**
 * Mounts `component` when first selected, and then keeps its state and scroll position.
 * It hides by opacity, because `display: 'none'` would make a list measure its rows again.
 */
export function TabPanel({ isSelected, component: Content }: TabPanelProps) {
  const isMounted = useLatch(isSelected);
  const content = useMemo(() => <Content />, [Content]);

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
