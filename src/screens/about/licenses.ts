import licenses from './generated/licenses.json';

export interface License {
  name: string;
  /** An SPDX expression. */
  license?: string;
  paragraphIndexes: number[];
}

export const libraryLicenses: readonly License[] = licenses.libraries;

export const mushafFontLicense: License = {
  name: 'UthmanicHafs',
  paragraphIndexes: licenses.mushafFontParagraphIndexes,
};

export function findLibraryLicense(packageName: string): License | undefined {
  return libraryLicenses.find(({ name }) => name === packageName);
}

/** Returns an empty string for a package that has no licence file. */
export function getLicenseText({ paragraphIndexes }: License): string {
  return paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n');
}
