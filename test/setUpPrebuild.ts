import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const INPUT_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src', 'targets'];
const PREBUILD_TIMEOUT_MS = 300_000;

/** Runs `expo prebuild` in a temporary copy of the project, before the calling file's tests. */
export function setUpPrebuild(platform: 'android' | 'ios') {
  let directory: string;

  beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'dawr-prebuild-'));
    for (const inputPath of INPUT_PATHS) {
      cpSync(inputPath, resolveOutput(inputPath), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), resolveOutput('node_modules'));
    execFileSync('node_modules/.bin/expo', ['prebuild', '--no-install', '--platform', platform], {
      cwd: directory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
  }, PREBUILD_TIMEOUT_MS);

  afterAll(() => rmSync(directory, { recursive: true }));

  const resolveOutput = (filePath: string) => path.join(directory, filePath);
  const readOutput = (filePath: string) => readFileSync(resolveOutput(filePath), 'utf8');
  return { readOutput, resolveOutput };
}
