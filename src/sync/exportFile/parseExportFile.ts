import * as v from 'valibot';

import { EXPORT_FORMAT, EXPORT_VERSION, ImportError, MAX_IMPORT_MEGABYTES } from './format';
import { exportFileSchema, headerSchema } from './schema';
import type { PickedFile } from '../../services/fileStore';
import type { Change } from '../types';

/** Returns every row of `file`, or rejects with an `ImportError`. */
export async function parseExportFile(file: PickedFile): Promise<Change[]> {
  if (file.sizeBytes > MAX_IMPORT_MEGABYTES * 1_000_000) {
    throw new ImportError({ kind: 'tooLarge', maxMegabytes: MAX_IMPORT_MEGABYTES });
  }
  const content = parseJson(await readText(file));

  if (!v.is(headerSchema, content)) throw new ImportError({ kind: 'foreign' });
  if (typeof content.version === 'number' && content.version > EXPORT_VERSION) {
    throw new ImportError({ kind: 'newerVersion' });
  }

  const result = v.safeParse(exportFileSchema, content, { abortEarly: true });
  if (!result.success) {
    throw new ImportError({ kind: 'invalidValue', path: v.getDotPath(result.issues[0]) ?? '' });
  }
  return Object.entries(result.output.tables).flatMap(([table, rows]) =>
    rows.map((row) => ({ table, row }) as Change),
  );
}

async function readText(file: PickedFile): Promise<string> {
  try {
    return await file.readText();
  } catch {
    throw new ImportError({ kind: 'unreadable' });
  }
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new ImportError({ kind: text.includes(EXPORT_FORMAT) ? 'incomplete' : 'foreign' });
  }
}
