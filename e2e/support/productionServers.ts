import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { API_PORT, getDatabaseUrl, WEB_PORT } from './environment';

// Offset from the ports of the other tests' servers.
const PORT_OFFSET = 100;
const apiPort = String(Number(API_PORT) + PORT_OFFSET);
const webPort = String(Number(WEB_PORT) + PORT_OFFSET);

export const PRODUCTION_URL = `http://127.0.0.1:${webPort}`;
export const CALL_IN_SECRET = randomBytes(32).toString('hex');

const env = {
  ...process.env,
  API_PORT: apiPort,
  CALL_IN_NUMBERS: '+74950000001',
  CALL_IN_SECRET,
  DATABASE_URL: getDatabaseUrl('production'),
  JWT_SECRET: randomBytes(32).toString('hex'),
  MEDIA_DIRECTORY: path.resolve('build/production-media'),
  PUBLIC_URL: PRODUCTION_URL,
  REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379',
};

const CREATE_EMPTY_DATABASE = `
from dev.databases import create_database, delete_redis_keys
from koleya.core.settings import Settings
create_database(Settings().database_url, replace=True)
delete_redis_keys(Settings())
`;

const processes: ChildProcess[] = [];

function runCommand(command, ...commandArguments) {
  return promisify(execFile)(command, commandArguments, { env });
}

/** Resolves when the process prints `readyText`. */
function startProcess(commandLine, readyText) {
  const [command, ...commandArguments] = commandLine.split(' ');
  const child = spawn(command, commandArguments, { env });
  processes.push(child);
  return new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        if (output.includes(readyText)) {
          resolve(undefined);
        }
      });
    }
    child.on('error', reject);
    child.on('close', () => reject(new Error(`${commandLine} exited:\n${output}`)));
  });
}

async function startServer() {
  mkdirSync(env.MEDIA_DIRECTORY, { recursive: true });
  await runCommand('poetry', '-C', 'server', 'run', 'python', '-c', CREATE_EMPTY_DATABASE);
  await runCommand('poetry', '-C', 'server', 'run', 'koleya', 'migrate');
  await Promise.all([
    startProcess(`poetry -C server run uvicorn koleya.main:app --port ${apiPort}`, 'running on'),
    startProcess(
      'poetry -C server run celery --app koleya.worker worker --pool solo --without-mingle',
      'ready.',
    ),
  ]);
}

async function startWebBuild() {
  await runCommand('npm', 'run', 'build:web');
  await startProcess(
    `node_modules/.bin/vite preview web --config vite.config.mts --outDir ../build/web --port ${webPort}`,
    'Local',
  );
}

/** Starts the production API, worker and web build on an empty database of their own. */
export async function startProductionServers() {
  await Promise.all([startServer(), startWebBuild()]);
}

export async function stopProductionServers() {
  const runningProcesses = processes.splice(0).filter(child => child.kill());
  await Promise.all(runningProcesses.map(child => once(child, 'exit')));
}
