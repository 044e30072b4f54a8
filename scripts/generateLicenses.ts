// Writes the licence texts that the About screen shows. It reads the source maps of the
// production export, because most of the dependency tree is build tools that do not ship.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { NATIVE_LIBRARIES, type NativeLibrary } from './licenses/nativeLibraries';
import { listBundledModules, PLATFORMS } from './listBundledModules';
import { dependencies } from '../package.json';

const STANDARD_TEXT_DIRECTORY = 'scripts/licenses/texts';
const MUSHAF_FONT_TERMS_PATH = 'assets/fonts/UthmanicHafs-LICENSE.txt';
const OUTPUT_PATH = 'src/screens/about/generated/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

// Most licences share their paragraphs, so the output holds each distinct one once.
const paragraphs: string[] = [];

function listBundledDirectories(): string[] {
  return PLATFORMS.flatMap(listBundledModules).flatMap(
    (source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? [],
  );
}

/** Returns an empty string for a licence that has no file in `STANDARD_TEXT_DIRECTORY`. */
function readStandardText(license: string): string {
  const filePath = path.join(STANDARD_TEXT_DIRECTORY, `${license}.txt`);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
}

/** Adds the unwrapped paragraphs of `text` to `paragraphs`, and returns their indexes. */
function indexParagraphs(text: string): number[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .map((paragraph) => {
      if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
      return paragraphs.indexOf(paragraph);
    });
}

function readPackageLicense(directory: string) {
  const readPackageFile = (fileName: string) =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { name, license }: { name: string; license?: string } = JSON.parse(
    readPackageFile('package.json'),
  );
  const text = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(readPackageFile)
    .join('\n\n');
  if (text !== '') return { name, license, paragraphIndexes: indexParagraphs(text) };
  if (!license) throw new Error(`${directory} has neither a "license" field nor a licence file`);
  return { name, license, paragraphIndexes: indexParagraphs(readStandardText(license)) };
}

function readNativeLicense({ name, license, copyright }: NativeLibrary) {
  const notice = copyright ? `Copyright (c) ${copyright}\n\n` : '';
  return { name, license, paragraphIndexes: indexParagraphs(notice + readStandardText(license)) };
}

// A direct dependency can ship native code without any JavaScript.
const dependencyDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}/`);
const directories = [...new Set([...dependencyDirectories, ...listBundledDirectories()])].sort();
const packagesByName = new Map(
  directories.map(readPackageLicense).map((entry) => [entry.name, entry]),
);
const libraries = [...packagesByName.values(), ...NATIVE_LIBRARIES.map(readNativeLicense)].sort(
  (a, b) => a.name.localeCompare(b.name, 'en'),
);
const mushafFontParagraphIndexes = indexParagraphs(readFileSync(MUSHAF_FONT_TERMS_PATH, 'utf8'));

const output = { libraries, mushafFontParagraphIndexes, paragraphs };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output)}\n`);
console.log(`${OUTPUT_PATH}: ${libraries.length} libraries`);
