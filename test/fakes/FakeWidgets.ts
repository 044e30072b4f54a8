import type { Widgets } from '../../src/services/widgets';
import { selectCurrentEntry, type WidgetTimeline } from '../../src/widgets/timeline';

export class FakeWidgets implements Widgets {
  readonly timelines: WidgetTimeline[] = [];

  async publishTimeline(timeline: WidgetTimeline) {
    this.timelines.push(timeline);
  }

  /** Returns the entry that a widget shows at `time`. */
  getEntryAt(time: string | number) {
    const timeline = this.timelines.at(-1);
    if (!timeline) throw new Error('No timeline was published');
    return selectCurrentEntry(timeline, new Date(time).getTime());
  }
}
