/** The local processes that `npm run dev` and the end-to-end tests share. */
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { concurrently } from 'concurrently';

const PYTHON = 'server/.venv/bin/python';
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

const LOCAL_SERVER_SETTINGS = {
  SECRET_KEY: 'development-only-secret-key-0123456789',
  MEDIA_DIRECTORY: `${process.cwd()}/.data/media`,
  MAILBOX_DIRECTORY: `${process.cwd()}/.data/mail`,
  MAIL_SERVER: '127.0.0.1',
  MAIL_USE_TLS: 'false',
  MAIL_SENDER: 'Sunslate <sunslate@horizon.example>',
  ONBOARDING_EMAILS: '*',
  PYTHONPATH: process.cwd(),
  PYTHONUNBUFFERED: '1',
};

interface Command {
  name: string;
  command: string;
}

/** Fills the unset variables of `process.env` from .env, then from the defaults. */
export function loadEnvironment(): void {
  const files = ['.env.example', '.env']
    .filter(existsSync)
    .map(path => parseEnv(readFileSync(path, 'utf8')));
  Object.assign(process.env, LOCAL_SERVER_SETTINGS, ...files, {
    ...process.env,
  });
}

/** Runs `dev.server.prepare` with `flags`, and exits with its one-line message if it fails. */
export function prepareDatabase(...flags: string[]): void {
  if (
    spawnSync(PYTHON, ['-c', 'import sunslate.app, flask_cors']).status !== 0
  ) {
    console.error(
      'The server packages are missing. Run: poetry -C server install',
    );
    process.exit(1);
  }
  if (
    spawnSync(PYTHON, ['-m', 'dev.server.prepare', ...flags], {
      stdio: 'inherit',
    }).status !== 0
  ) {
    process.exit(1);
  }
}

/** One gevent process, started with `gunicornArguments`, serves both the API and Socket.IO. */
export function listServerCommands(gunicornArguments: string): Command[] {
  const { hostname, port } = new URL(process.env.PUBLIC_URL ?? '');
  const address = `${LOOPBACK_HOSTS.includes(hostname) ? '127.0.0.1' : '0.0.0.0'}:${port}`;
  return Object.entries({
    server: `gunicorn --worker-class gevent --no-control-socket --graceful-timeout 1 --bind ${address} ${gunicornArguments}`,
    worker:
      'celery --quiet --app sunslate.processes.worker worker --pool threads --without-mingle --without-gossip',
    scheduler: 'sunslate.processes.scheduler',
    mail: 'dev.server.smtp_sink',
  }).map(([name, moduleCommand]) => ({
    name,
    command: `${PYTHON} -m ${moduleCommand}`,
  }));
}

/** Runs `commands` until one exits or this process is interrupted, then stops them all. */
export function runCommands(commands: Command[]): void {
  concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  }).result.catch(() => {
    process.exitCode = 1;
  });
}
