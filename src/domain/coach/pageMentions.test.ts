import { findPageMentions } from './pageMentions';

test.each([
  ['Start with page 590.', [590]],
  ['PAGE 590 is weak', [590]],
  ['Start with **page 590**, then page **583**.', [590, 583]],
  ['Open page\u00a0590', [590]],
  ['Open page \u2066590\u2069', [590]],
  ['See p. 590, page no. 12 and page #7', [590, 12, 7]],
  ['Revise pages 590, 583, and 601 today', [590, 583, 601]],
  ['Weak pages: 590 or 591', [590, 591]],
  ['Recite page ٥٩٠', [590]],
  ['Recite page 590 second and page 591 third', [590, 591]],
])('reads the English mention in %j', (text, expectedPages) => {
  expect(findPageMentions(text)).toEqual(expectedPages);
});

test.each([
  ['راجع أولًا صفحة ٥٩٠، فقد قيّمتها ضعيفة', [590]],
  ['ابدأ بالصفحة 590.', [590]],
  ['راجع الصَّفْحَةَ رقم ٥٩٠ مرة أخرى', [590]],
  ['راجع الصفحة (٥٩٠) يوميًا', [590]],
  ['راجع الصفحتين ٥٩٠ و٥٩١', [590, 591]],
  ['الصفحات ٥٩٠، ٥٨٣، و٦٠١ ضعيفة', [590, 583, 601]],
  ['انظر ص ۵۹۰', [590]],
])('reads the Arabic mention in %j', (text, expectedPages) => {
  expect(findPageMentions(text)).toEqual(expectedPages);
});

test.each(['pages 582-584', 'pages 582 – 584', 'pages 582 to 584', 'الصفحات من ٥٨٢ إلى ٥٨٤'])(
  'expands the short range in %j',
  (text) => {
    expect(findPageMentions(text)).toEqual([582, 583, 584]);
  },
);

test('a long range names only its ends', () => {
  expect(findPageMentions('You know pages 1–604.')).toEqual([1, 604]);
});

test('a lower number after a dash is not the end of a range', () => {
  expect(findPageMentions('Page 590 - 3 mistakes')).toEqual([590]);
});

test('a page that is named twice is listed once', () => {
  expect(findPageMentions('Page 590 is weak, so open page 590.')).toEqual([590]);
});

test.each([
  'You revised page 590, 3 days ago.',
  'Start with page 590 and 2 pages after it.',
  'Start with page 590,\n2. Then rest.',
  'راجع صفحة ٥٩٠، ٣ مرات',
])('stops before the number that is no page in %j', (text) => {
  expect(findPageMentions(text)).toEqual([590]);
});

test.each([
  'You revised 23 pages in 7 days.',
  'Recite each page 3 times.',
  'Time per page: 120 s',
  'Time per page: 1:52',
  'Strong pages: 80%',
  'Your homepage 590',
  'راجعت ٢٣ صفحة في ٧ أيام',
  'اقرأ كل صفحة ٣ مرات',
  'خصص ١٠ لكل يوم',
])('finds no page in %j', (text) => {
  expect(findPageMentions(text)).toEqual([]);
});
