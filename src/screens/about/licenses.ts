import licenses from './generated/licenses.json';

export interface License {
  name: string;
  /** An SPDX expression, or the name of a licence that has none. */
  license?: string;
  paragraphIndexes: number[];
}

export const libraryLicenses: readonly License[] = licenses.libraries;

export const mushafFontLicense: License = {
  name: 'UthmanicHafs',
  paragraphIndexes: licenses.mushafFontParagraphIndexes,
};

export function findLibraryLicense(libraryName: string): License | undefined {
  return libraryLicenses.find(({ name }) => name === libraryName);
}

/** Returns an empty string for a library whose licence text is not included. */
export function getLicenseText({ paragraphIndexes }: License): string {
  return paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n');
}
