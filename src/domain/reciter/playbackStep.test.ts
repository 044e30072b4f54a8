import { getPlaybackStep } from './playbackStep';
import { NO_REPEAT } from './queue';
import { buildVerseTimings } from './timings';

const timings = buildVerseTimings(
  ['2:1', '2:2', '2:3', '2:4'].map((verseKey, index) => ({
    kind: 'ayah',
    verseKey,
    startMs: index * 5000,
    endMs: (index + 1) * 5000,
  })),
);
const queue = {
  repeat: NO_REPEAT,
  verses: ['2:2', '2:3'].map((verseKey) => ({ page: 2, verseKey })),
};

function getStep(verseIndex: number, positionMs: number, hasFileEnded = false) {
  const cursor = { verseIndex, playNumber: 1 };
  return getPlaybackStep({ queue, cursor, timings }, { positionMs, hasFileEnded });
}

test('the next ayah of the same file needs no seek', () => {
  expect(getStep(0, 10_020)).toMatchObject({ kind: 'continue', cursor: { verseIndex: 1 } });
});

test('the queue finishes on the last status before the following ayah', () => {
  expect(getStep(1, 14_899).kind).toBe('continue');
  expect(getStep(1, 14_900).kind).toBe('finish');
});

test('the cursor follows a backward seek on the lock screen', () => {
  expect(getStep(1, 6000)).toMatchObject({ kind: 'continue', cursor: { verseIndex: 0 } });
});

test('a seek to before the queue returns to its first ayah', () => {
  expect(getStep(0, 1000)).toMatchObject({ kind: 'seek', cursor: { verseIndex: 0 } });
});

test('a seek that lands slightly early is not repeated', () => {
  expect(getStep(0, 4950)).toMatchObject({ kind: 'continue', cursor: { verseIndex: 0 } });
});

test('a file that ends before the queue does is restarted at the next ayah', () => {
  expect(getStep(0, 20_000, true)).toMatchObject({ kind: 'seek', cursor: { verseIndex: 1 } });
});
