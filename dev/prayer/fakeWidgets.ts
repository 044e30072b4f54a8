import { useSyncExternalStore } from 'react';

import type { Widgets } from '../../src/services/widgets';
import type { WidgetTimeline } from '../../src/widgets/timeline';

let publishedTimeline: WidgetTimeline | null = null;
const listeners = new Set<() => void>();

/** The browser's widgets, which the dev menu previews. */
export const fakeWidgets: Widgets = {
  async publishTimeline(timeline) {
    // A phone's widgets also receive the timeline as JSON.
    publishedTimeline = JSON.parse(JSON.stringify(timeline));
    listeners.forEach((listener) => listener());
  },
};

export function usePublishedTimeline(): WidgetTimeline | null {
  return useSyncExternalStore(subscribeToTimeline, () => publishedTimeline);
}

function subscribeToTimeline(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
