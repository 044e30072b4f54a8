import { readFileSync } from 'node:fs';

import { findLibraryLicense, getLicenseText, mushafFontLicense } from './licenses';
import { dependencies } from '../../../package.json';

const splitWords = (text: string) => text.trim().split(/\s+/);
const readWords = (filePath: string) => splitWords(readFileSync(filePath, 'utf8'));

test('lists every direct dependency', () => {
  expect(Object.keys(dependencies).filter((name) => !findLibraryLicense(name))).toEqual([]);
});

test('lists a bundled dependency of a dependency', () => {
  expect(findLibraryLicense('immer')).toMatchObject({ license: 'MIT' });
});

test('gives a native library its copyright notice and its licence text', () => {
  expect(getLicenseText(findLibraryLicense('Hermes')!)).toMatch(
    /^Copyright \(c\) Meta Platforms.*\n\nPermission is hereby granted/,
  );
});

test('gives a package without a licence file the standard text', () => {
  expect(getLicenseText(findLibraryLicense('drizzle-orm')!)).toMatch(/^Apache License Version 2.0/);
});

test('omits a build tool', () => {
  expect(findLibraryLicense('@babel/core')).toBeUndefined();
});

test('keeps every word of a library’s licence', () => {
  const text = getLicenseText(findLibraryLicense('react')!);

  expect(splitWords(text)).toEqual(readWords('node_modules/react/LICENSE'));
});

test('keeps every word of the Mushaf font’s terms', () => {
  const text = getLicenseText(mushafFontLicense);

  expect(splitWords(text)).toEqual(readWords('assets/fonts/UthmanicHafs-LICENSE.txt'));
});
