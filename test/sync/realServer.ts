import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

const POETRY_ARGUMENTS = ['-C', 'server', 'run'];
const FLASK_ARGUMENTS = ['flask', '--app', 'dev.app'];
const COPY_DATABASE_SCRIPT =
  'import sqlite3, sys; sqlite3.connect(sys.argv[1]).backup(sqlite3.connect(sys.argv[2]))';

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

/** Starts the Flask dev server on a free port, with an empty data directory. */
export async function startRealServer(settings: Record<string, string> = {}) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'dawr-server-'));
  // An empty value keeps a developer's own database and Redis out of the tests.
  const storage = { DATA_DIRECTORY: dataDirectory, DATABASE_URL: '', REDIS_URL: '' };
  const options = { env: { ...process.env, ...storage, ...settings } };
  const runArguments = [...POETRY_ARGUMENTS, ...FLASK_ARGUMENTS, 'run', '--port', '0'];
  const server = spawn('poetry', runArguments, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const url = await readServerUrl(server.stderr);

  const runCommand = (...args: string[]) =>
    promisify(execFile)('poetry', [...POETRY_ARGUMENTS, ...args], options);

  return {
    url,
    fetch,

    async readLastCode(email: string): Promise<string> {
      const response = await fetch(`${url}/dev/last-code?${new URLSearchParams({ email })}`);
      return (await response.json()).code;
    },

    /** Backs up the database, and returns the function that restores it as an operator does. */
    async takeBackup() {
      const databasePath = path.join(dataDirectory, 'dawr.sqlite3');
      const backupPath = path.join(dataDirectory, 'backup.sqlite3');
      await runCommand('python', '-c', COPY_DATABASE_SCRIPT, databasePath, backupPath);
      return async () => {
        await runCommand('python', '-c', COPY_DATABASE_SCRIPT, backupPath, databasePath);
        await runCommand(...FLASK_ARGUMENTS, 'sync', 'reset-epoch');
      };
    },

    async stop() {
      server.kill();
      await once(server, 'exit');
      await rm(dataDirectory, { recursive: true });
    },
  };
}

function readServerUrl(log: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    let text = '';
    log.on('data', (chunk) => {
      text += chunk;
      const url = /Running on (http:\S+)\s/.exec(text)?.[1];
      if (url) resolve(url);
    });
    log.on('end', () => reject(new Error(`The server exited before it listened:\n${text}`)));
  });
}
