// Asserts on the tree that the real library sends to its native module.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';

import { publishAndroidTimeline, registerAndroidWidgetTask } from './widgetHost';
import { buildTimeline } from '../../../test/factories/buildTimeline';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  NativeModules: {
    AndroidWidget: { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() },
  },
  Platform: { OS: 'android' },
  StyleSheet: { create: jest.fn() },
}));

interface NativeNode {
  props: Record<string, unknown>;
  children: NativeNode[];
}

const WIDE = { width: 320, height: 156 };
const SQUARE = { width: 156, height: 156 };
const ROW = { width: 236, height: 84 };
const SMALLEST = { width: 110, height: 50 };
const SIZES = [WIDE, SQUARE, ROW, SMALLEST];

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;

beforeAll(registerAndroidWidgetTask);
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T13:11') });
  drawWidgetById.mockClear();
  await publishAndroidTimeline(buildTimeline());
});

function getDrawnTree(): NativeNode {
  return drawWidgetById.mock.lastCall[0].light;
}

/** Runs the headless task, as Android does while the app is closed. */
async function runWidgetTask(size = WIDE) {
  const [, getTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.lastCall!;
  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetId: 1, ...size });
  return getDrawnTree();
}

function listPropValues({ props, children }: NativeNode, name: string): unknown[] {
  return name in props ? [props[name]] : children.flatMap((child) => listPropValues(child, name));
}

function getText(tree: NativeNode) {
  return listPropValues(tree, 'text').join(' | ');
}

test.each([
  [WIDE, /^2\/6 \| Next page \| 582 · An-Naba/],
  [SQUARE, /^2\/6 \| 4 pages to go/],
  [ROW, /^2\/6 \| 4 pages to go/],
  [SMALLEST, /^2 of 6 pages/],
])('%j shows the progress', async (size, expected) => {
  expect(getText(await runWidgetTask(size))).toMatch(expected);
});

test.each(SIZES)('%j shows the next prayer and the bearing', async (size) => {
  expect(getText(await runWidgetTask(size))).toContain('Asr | 13:53 | Qibla | 119°');
});

test.each(SIZES)('%j turns the arrow to the bearing', async (size) => {
  expect(listPropValues(await runWidgetTask(size), 'svgString').join()).toContain('rotate(119 ');
});

test.each(SIZES)('%j asks for a location while none is set', async (size) => {
  await publishAndroidTimeline(buildTimeline({ prayerOptions: null }));
  expect(getText(await runWidgetTask(size))).toMatch(/Set location$/);
});

test.each(SIZES)('%j shows a pause in place of the count', async (size) => {
  const day = { isPaused: true, assignedPages: [], remainingPages: [] };
  await publishAndroidTimeline(buildTimeline({ day }));
  expect(getText(await runWidgetTask(size))).toMatch(/^\D*Paused/);
});

test('a tap opens Today', async () => {
  expect((await runWidgetTask()).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'dawr://today' },
  });
});

test('a screen reader gets the whole content as one label', async () => {
  expect((await runWidgetTask()).props.accessibilityLabel).toBe(
    '2 of 6 pages, Asr 13:53, Qibla 119°',
  );
});

test('a right-to-left timeline reverses each row', async () => {
  await publishAndroidTimeline({ ...buildTimeline(), isRtl: true });
  expect(getText(await runWidgetTask(ROW))).toBe(
    '4 pages to go | 13:53 | Asr | 119° | Qibla | 2/6',
  );
});

test('a later update selects a later entry', async () => {
  jest.setSystemTime(new Date('2027-01-08T14:00'));
  expect(getText(await runWidgetTask())).toContain('Maghrib | 16:10');
});

test('past the end of the timeline, it asks the user to open Dawr', async () => {
  jest.setSystemTime(new Date('2027-01-15T00:00'));
  expect(getText(await runWidgetTask())).toMatch(/^Open Dawr/);
});

test('before the first launch, it asks the user to open Dawr', async () => {
  await AsyncStorage.clear();
  expect(getText(await runWidgetTask())).toMatch(/^Open Dawr/);
});

test('publishing redraws a placed widget', async () => {
  getWidgetInfo.mockResolvedValueOnce([{ widgetId: 1, ...SQUARE }]);
  await publishAndroidTimeline(buildTimeline({ day: { remainingPages: [] } }));
  expect(getText(getDrawnTree())).toMatch(/^6\/6 \| All done/);
});
