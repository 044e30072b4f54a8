import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';

import { publishAndroidTimeline } from '../widgets/android/widgetHost';
import identifiers from '../widgets/identifiers.json';
import type { WidgetTimeline } from '../widgets/timeline';

export interface Widgets {
  /** Stores `timeline` where the widgets read it while the app is closed, and redraws them. */
  publishTimeline(timeline: WidgetTimeline): Promise<void>;
}

export const deviceWidgets: Widgets = {
  publishTimeline: async (timeline) =>
    Platform.OS === 'ios' ? publishIosTimeline(timeline) : publishAndroidTimeline(timeline),
};

function publishIosTimeline(timeline: WidgetTimeline): void {
  new ExtensionStorage(identifiers.appGroup).set(identifiers.storageKey, JSON.stringify(timeline));
  ExtensionStorage.reloadWidget(identifiers.widgetName);
}
