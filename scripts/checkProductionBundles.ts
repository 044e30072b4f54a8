// Exports the iOS and Android bundles, and fails if either holds development or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|bench)\//;

function listBundledModules(platform: string): string[] {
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

// The Hermes compiler does not run on Arm Linux, and this check needs only the module list.
execFileSync('expo', ['export', '--source-maps', '--no-bytecode'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://dawr.example' },
});

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const developmentModules = modules.filter((name) => DEVELOPMENT_MODULE_PATTERN.test(name));
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development modules: ${developmentModules.join(', ')}`,
    );
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/ or the tests`);
}
