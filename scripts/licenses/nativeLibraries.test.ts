// Compares the table with the dependencies that the npm packages declare in their build files.
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { NATIVE_LIBRARIES } from './nativeLibraries';
import { libraryLicenses } from '../../src/screens/about/licenses';

const REACT_NATIVE = 'node_modules/react-native';
const PACKAGE_DIRECTORIES = libraryLicenses.map(({ name }) => `node_modules/${name}`);
const NPM_PACKAGE_ID_PATTERN =
  /^(com\.facebook\.react:|React|RCT(?!-Folly)|RN|Expo|EX|expo-|react-)/;

const listedIds = NATIVE_LIBRARIES.flatMap(({ ids }) => ids);
const declaredIds = [...listMavenIds(), ...listReactNativeMavenIds(), ...listPodNames()].filter(
  (id) => !NPM_PACKAGE_ID_PATTERN.test(id),
);

/** Returns the first group of each match. */
function searchFile(filePath: string, pattern: RegExp): string[] {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map((match) => match[1]!);
}

function listPackageFiles(subdirectories: string[], fileNamePattern: RegExp): string[] {
  return PACKAGE_DIRECTORIES.flatMap((root) => subdirectories.map((name) => `${root}/${name}`))
    .filter(existsSync)
    .flatMap((directory) => readdirSync(directory).map((name) => `${directory}/${name}`))
    .filter((filePath) => fileNamePattern.test(filePath));
}

function listMavenIds(): string[] {
  return listPackageFiles(['android'], /\/build\.gradle(\.kts)?$/).flatMap((filePath) =>
    searchFile(filePath, /^\s*(?:api|implementation)[ (]+["']([\w.-]+:[\w.-]+)/gm),
  );
}

/** React Native names its dependencies by their aliases in a version catalogue. */
function listReactNativeMavenIds(): string[] {
  const aliases = searchFile(
    `${REACT_NATIVE}/ReactAndroid/build.gradle.kts`,
    /^\s*(?:api|implementation)\(libs\.([\w.]+)/gm,
  );
  return aliases.flatMap((alias) =>
    searchFile(
      `${REACT_NATIVE}/gradle/libs.versions.toml`,
      new RegExp(`^${alias.replaceAll('.', '-')} = \\{ ?module = "(.+?)"`, 'gm'),
    ),
  );
}

function listPodNames(): string[] {
  return listPackageFiles(['.', 'ios', 'apple'], /\.podspec$/)
    .concat(`${REACT_NATIVE}/scripts/cocoapods/rndependencies.rb`)
    .flatMap((filePath) => searchFile(filePath, /\.dependency ["']([\w-]+)/g));
}

test('each declared native dependency is in the table', () => {
  const isListed = (id: string) => listedIds.some((prefix) => id.startsWith(prefix));

  expect(declaredIds.filter((id) => !isListed(id))).toEqual([]);
});

test('each ID in the table is a declared native dependency', () => {
  const isDeclared = (prefix: string) => declaredIds.some((id) => id.startsWith(prefix));

  expect(listedIds.filter((prefix) => !isDeclared(prefix))).toEqual([]);
});
