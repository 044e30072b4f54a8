import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];

/** Returns the source paths in the source maps of the last production export. */
export function listBundledModules(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(directory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}
