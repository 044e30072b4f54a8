export const EXPORT_FORMAT = 'dawr-export';
/** Increase it for any change to the tables or their fields, and keep reading the earlier ones. */
export const EXPORT_VERSION = 1;
export const EXPORT_MIME_TYPE = 'application/json';
export const EXPORT_DIRECTORY = { root: 'cache', path: 'exports' } as const;

export const MAX_IMPORT_MEGABYTES = 100;

export type ImportProblem =
  | { kind: 'foreign' | 'newerVersion' | 'incomplete' | 'unreadable' }
  | { kind: 'tooLarge'; maxMegabytes: number }
  | { kind: 'invalidValue'; path: string };

/** A file that cannot be imported. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(readonly problem: ImportProblem) {
    super(`The file cannot be imported: ${JSON.stringify(problem)}`);
  }
}
