// Exports the iOS and Android bundles, and fails if either holds development or test code.
import { execFileSync } from 'node:child_process';

import { listBundledModules, PLATFORMS } from './listBundledModules';

const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|bench)\//;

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
