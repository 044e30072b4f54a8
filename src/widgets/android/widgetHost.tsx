import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { TodayWidget } from './TodayWidget';
import { DEFAULT_THEME_NAME, themes } from '../../theme/themes';
import { buildWidgetTimeline } from '../buildWidgetTimeline';
import identifiers from '../identifiers.json';
import type { WidgetTimeline } from '../timeline';

export async function publishAndroidTimeline(timeline: WidgetTimeline): Promise<void> {
  await AsyncStorage.setItem(identifiers.storageKey, JSON.stringify(timeline));
  await requestWidgetUpdate({
    widgetName: identifiers.widgetName,
    renderWidget: (widgetInfo) => renderTimeline(timeline, widgetInfo),
  });
}

/**
 * Registers the task that Android runs without the app's UI: when a widget is added or resized,
 * and every 30 minutes. An entry point must call this at its top level.
 */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderTimeline(await loadTimeline(), widgetInfo));
  });
}

async function loadTimeline(): Promise<WidgetTimeline> {
  const json = await AsyncStorage.getItem(identifiers.storageKey);
  if (json !== null) return JSON.parse(json);
  // A widget can be added before the app's first launch.
  return buildWidgetTimeline({
    projectedDays: [],
    memorizedPages: [],
    prayerOptions: null,
    theme: themes[DEFAULT_THEME_NAME],
  });
}

function renderTimeline(timeline: WidgetTimeline, { width, height }: WidgetInfo) {
  return <TodayWidget timeline={timeline} now={Date.now()} width={width} height={height} />;
}
