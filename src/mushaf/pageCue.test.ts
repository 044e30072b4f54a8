import { getBundledPage } from './bundledPages';
import { getPageCue } from './pageCue';

function getLastVerseText(page: number) {
  return getBundledPage(page).verses.at(-1)!.text;
}

test('the first page of a juz is cued by the last four words of the juz before', () => {
  const cue = getPageCue(22)!;

  expect(cue.split(' ')).toHaveLength(4);
  expect(getLastVerseText(21).endsWith(` ${cue}`)).toBe(true);
});

test('an ayah of under four words is the whole cue', () => {
  expect(getPageCue(586)).toBe(getLastVerseText(585));
});

test('page 1 has no cue', () => {
  expect(getPageCue(1)).toBeUndefined();
});
