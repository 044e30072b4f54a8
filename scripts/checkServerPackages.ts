import { existsSync } from 'node:fs';

if (!existsSync('server/.venv/bin/flask')) {
  console.error("The server's packages are missing. Install them with: poetry -C server install");
  process.exit(1);
}
