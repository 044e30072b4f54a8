import { type ReactNode, useState } from 'react';

/** The state of a sheet that shows a `Content`. */
export function useSheetState<Content extends object>() {
  const [content, setContent] = useState<Content>();
  const [isVisible, setIsVisible] = useState(false);
  return {
    open(newContent: Content) {
      setContent(newContent);
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
    /**
     * Renders nothing until the first `open`, so the sheet does not delay the page.
     * After `close` the content remains, for the closing animation.
     */
    render: (renderSheet: (content: Content, isVisible: boolean) => ReactNode) =>
      content && renderSheet(content, isVisible),
  };
}
