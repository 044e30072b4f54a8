import { useState } from 'react';

/**
 * The state of a sheet that shows a `Content`. `content` is undefined until the first `open`, so
 * the sheet need not mount with the page, and it outlasts `close` for the closing animation.
 */
export function useSheetState<Content>() {
  const [content, setContent] = useState<Content>();
  const [isVisible, setIsVisible] = useState(false);
  return {
    content,
    isVisible,
    open(newContent: Content) {
      setContent(newContent);
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}
