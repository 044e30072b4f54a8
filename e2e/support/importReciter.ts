import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { createRange } from '../../src/domain/createRange';

/** Imports page 1 into the running server, as seven tones of `ayahDurationSec` each. */
export function importReciter(name: string, ayahDurationSec: number, sourceDirectory: string) {
  mkdirSync(sourceDirectory, { recursive: true });
  const tonePath = path.join(sourceDirectory, 'tone.mp3');
  const toneSource = `sine=duration=${ayahDurationSec}`;
  execFileSync('ffmpeg', ['-loglevel', 'error', '-f', 'lavfi', '-i', toneSource, tonePath]);
  for (const ayah of createRange(1, 7)) {
    copyFileSync(tonePath, path.join(sourceDirectory, `00100${ayah}.mp3`));
  }

  const flaskArguments = ['audio', 'import', sourceDirectory, '--name', name, '--pages', '1'];
  execFileSync('poetry', ['-C', 'server', 'run', 'flask', '--app', 'dev.app', ...flaskArguments], {
    env: { ...process.env, DATA_DIRECTORY: path.resolve('test-results/server-data') },
    stdio: 'pipe',
  });
}
