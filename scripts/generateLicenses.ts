// Writes the licence texts that the About screen shows. It reads the source maps of the
// production export, because most of the dependency tree is build tools that do not ship.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const MUSHAF_FONT_TERMS_PATH = 'assets/fonts/UthmanicHafs-LICENSE.txt';
const OUTPUT_PATH = 'src/screens/about/generated/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

// Most licences share their paragraphs, so the output holds each distinct one once.
const paragraphs: string[] = [];

function listBundledDirectories(): string[] {
  return readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson<{ sources: string[] }>(BUNDLE_DIRECTORY, fileName).sources)
    .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
}

function readJson<Content>(directory: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Adds the file's unwrapped paragraphs to `paragraphs`, and returns their indexes. */
function indexParagraphs(filePath: string): number[] {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .map((paragraph) => {
      if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
      return paragraphs.indexOf(paragraph);
    });
}

function readLibrary(directory: string) {
  const { name, license } = readJson<{ name: string; license?: string }>(directory, 'package.json');
  const paragraphIndexes = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => indexParagraphs(path.join(directory, fileName)));
  if (!license && paragraphIndexes.length === 0) {
    throw new Error(`${directory} has neither a "license" field nor a licence file`);
  }
  return { name, license, paragraphIndexes };
}

// A direct dependency can ship native code without any JavaScript.
const dependencyDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}/`);
const directories = [...new Set([...dependencyDirectories, ...listBundledDirectories()])].sort();
const librariesByName = new Map(directories.map(readLibrary).map((entry) => [entry.name, entry]));
const libraries = [...librariesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
const mushafFontParagraphIndexes = indexParagraphs(MUSHAF_FONT_TERMS_PATH);

const output = { libraries, mushafFontParagraphIndexes, paragraphs };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output)}\n`);
console.log(`${OUTPUT_PATH}: ${libraries.length} libraries`);
