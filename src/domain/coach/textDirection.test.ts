import { addDirectionMarks, detectTextDirection } from './textDirection';

test.each([
  ['What should I revise first?', 'ltr'],
  ['ماذا أراجع أولًا؟', 'rtl'],
  ['میں پہلے کیا دہراؤں؟', 'rtl'],
  ['Что повторить из الملك?', 'ltr'],
  ['ما شاء الله! You revised 12 pages this week.', 'ltr'],
  ['Dawr يوزّع صفحاتك بالتساوي', 'rtl'],
  ['590 ضعيفة', 'rtl'],
  ['شكرًا Dawr', 'rtl'],
  ['٥٩٠؟ 🙂', null],
])('the direction of %j is %s', (text, expectedDirection) => {
  expect(detectTextDirection(text)).toBe(expectedDirection);
});

test('a line that opens in Arabic is marked in a left-to-right text', () => {
  expect(addDirectionMarks('Well done.\nالملك is next.', 'ltr')).toBe(
    'Well done.\n\u200eالملك is next.',
  );
});

test('a line that opens in English is marked in a right-to-left text', () => {
  expect(addDirectionMarks('Dawr يوزّع صفحاتك\n\nابدأ الآن', 'rtl')).toBe(
    '\u200fDawr يوزّع صفحاتك\n\nابدأ الآن',
  );
});
