import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const INPUT_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src', 'targets'];

/** Runs `expo prebuild` in a temporary copy of the project, and returns that copy's directory. */
export function runPrebuild(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'dawr-prebuild-'));
  for (const inputPath of INPUT_PATHS) {
    cpSync(inputPath, path.join(directory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  execFileSync(path.resolve('node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return directory;
}
