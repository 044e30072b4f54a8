import { getBundledPage } from './bundledPages';
import { getPagePortion } from './pageIndex';
import { buildPageLayout, joinTextRows, type PageRow } from './pageLayout';
import { createRange } from '../domain/createRange';

const ALL_PAGES = createRange(1, 604);

function buildLayout(page: number, surahNumbers = getPagePortion(page).surahNumbers) {
  return buildPageLayout(getBundledPage(page), surahNumbers);
}

function listTokens(rows: PageRow[]) {
  return rows.flatMap((row) => (row.kind === 'text' ? row.tokens : []));
}

test('the rows of every page hold its verses unchanged and in order', () => {
  for (const page of ALL_PAGES) {
    const words = listTokens(buildLayout(page).rows).filter((token) => token.kind === 'word');
    const expected = getBundledPage(page).verses.map((verse) => verse.text);

    expect(words.map((word) => word.text).join(' ')).toBe(expected.join(' '));
  }
});

test('the Mushaf has 77,432 words and 6,236 markers, each with its own ID', () => {
  const tokens = ALL_PAGES.flatMap((page) => listTokens(buildLayout(page).rows));

  expect(tokens.filter((token) => token.kind === 'marker')).toHaveLength(6236);
  expect(new Set(tokens.map((token) => token.id)).size).toBe(77_432 + 6236);
});

test('every line is scaled by 0.76 to 1.2', () => {
  const rows = ALL_PAGES.flatMap((page) => buildLayout(page).rows);
  const scales = rows.flatMap((row) => (row.kind === 'text' ? row.scale : []));

  expect(Math.min(...scales)).toBeCloseTo(0.76, 1);
  expect(Math.max(...scales)).toBe(1.2);
});

test('a centred line is not scaled', () => {
  expect(buildLayout(604).rows[14]).toMatchObject({ isCentered: true, scale: 1 });
});

test('a marker follows the last word of its ayah, with the number in Arabic-Indic digits', () => {
  const tokens = listTokens(buildLayout(42).rows).filter((token) => token.verseKey === '2:255');

  expect(tokens.slice(-2)).toMatchObject([
    { kind: 'word', wordIndex: 49 },
    { kind: 'marker', text: '\u06DD\u0662\u0665\u0665' },
  ]);
});

test('with only al-Kahf marked, page 293 tests 18:1–4', () => {
  expect(buildLayout(293, [18]).memorizedVerseKeys).toEqual(['18:1', '18:2', '18:3', '18:4']);
});

test('a banner is memorized only if its surah is marked', () => {
  const banners = buildLayout(604, [113]).rows.filter((row) => row.kind === 'banner');

  expect(banners).toMatchObject([false, true, false].map((isMemorized) => ({ isMemorized })));
});

test('joinTextRows makes one paragraph of each surah', () => {
  const joinedRows = joinTextRows(buildLayout(590).rows);

  expect(joinedRows.map((row) => row.kind)).toEqual(['text', 'banner', 'basmala', 'text']);
});

test('joinTextRows keeps every token, and leaves the printed rows unchanged', () => {
  const { rows } = buildLayout(590);

  expect(listTokens(joinTextRows(rows))).toEqual(listTokens(rows));
});
