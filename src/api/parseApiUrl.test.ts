import { parseApiUrl } from './parseApiUrl';

test('removes surrounding spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://dawr.example.org/api/ ')).toBe('https://dawr.example.org/api');
});

test.each([undefined, '', 'https://', 'dawr.example.org', 'http://dawr.example.org'])(
  'rejects %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  },
);
