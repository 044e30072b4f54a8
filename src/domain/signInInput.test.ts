import { extractCode, parseEmail } from './signInInput';

test.each([
  [' Name@Example.COM ', 'name@example.com'],
  ['\u200fname@example.com\u200e\n', 'name@example.com'],
  ['name١٩@example.com', 'name19@example.com'],
  ['first.last+tag@mail.example.co.uk', 'first.last+tag@mail.example.co.uk'],
])('parses the address %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  '',
  'name',
  'name@example',
  'name@example,com',
  'a b@example.com',
  'a@b@example.com',
  'name@example..com',
])('refuses the address %j', (text) => {
  expect(parseEmail(text)).toBeNull();
});

test('refuses an address of more than 254 characters', () => {
  expect(parseEmail(`${'a'.repeat(243)}@example.com`)).toBeNull();
});

test.each([
  ['٠١٢ ٣٤٥', '012345'],
  ['۰۱۲۳۴۵', '012345'],
  [' 012-345\n', '012345'],
  ['Valid for 10 minutes: 012345.', '012345'],
  ['0123456', '012345'],
  ['01', '01'],
  ['code', ''],
])('extracts the code of %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test('a typed digit is appended to the previous ones', () => {
  expect(extractCode('987', '98')).toBe('987');
});

test('a pasted code replaces the previous digits', () => {
  expect(extractCode('98012345', '98')).toBe('012345');
});
