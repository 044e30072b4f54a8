import { useCallback, useState } from 'react';

/** The state of a sheet that shows one item. `item` is kept until the sheet is hidden. */
export function useSheetItem<Item>() {
  const [item, setItem] = useState<Item | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const open = useCallback((nextItem: Item) => {
    setItem(nextItem);
    setIsVisible(true);
  }, []);

  const sheetProps = {
    isVisible,
    onClose: () => setIsVisible(false),
    onHidden: () => setItem(null),
  };
  return { item, open, sheetProps };
}

export type ItemSheetProps = ReturnType<typeof useSheetItem>['sheetProps'];
