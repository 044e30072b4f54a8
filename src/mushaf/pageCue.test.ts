import { getBundledPage } from './bundledPages';
import { getPageCue } from './pageCue';

function getLastWords(page: number, wordCount: number) {
  return getBundledPage(page).verses.at(-1)!.text.split(' ').slice(-wordCount).join(' ');
}

test("the cue is the previous page's last four words", () => {
  expect(getPageCue(69)).toEqual({ text: getLastWords(68, 4), isPartialVerse: true });
});

test('the cue keeps a negation that precedes its four words, as in 1:7', () => {
  expect(getPageCue(2)?.text).toBe(getLastWords(1, 5));
});

test('a short ayah is the whole cue', () => {
  expect(getPageCue(590)).toEqual({ text: getLastWords(589, 3), isPartialVerse: false });
});

test('the first page of a juz is cued from the juz before', () => {
  expect(getPageCue(582)?.text).toBe(getLastWords(581, 4));
});

test('page 1 has no cue', () => {
  expect(getPageCue(1)).toBeUndefined();
});
