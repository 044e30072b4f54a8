// Generates a migration for any change to the app's schema, then bundles all migrations as JSON,
// which Metro can import without a plugin. Arguments are passed on to `drizzle-kit generate`.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

const options = [
  '--dialect=sqlite',
  '--schema=src/db/schema/index.ts',
  `--out=${MIGRATIONS_DIRECTORY}`,
];
execFileSync('drizzle-kit', ['generate', ...options, ...process.argv.slice(2)], {
  stdio: 'inherit',
});

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
const scripts = migrations.map((migration) => migration.sql.join(''));
writeFileSync(`${MIGRATIONS_DIRECTORY}/scripts.json`, `${JSON.stringify(scripts, null, 2)}\n`);
