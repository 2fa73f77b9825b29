/** Starts the server on an empty database of its own, and serves a build of the preview. */
import { rmSync } from 'node:fs';

import {
  listServerCommands,
  loadEnvironment,
  prepareDatabase,
  runCommands,
} from '../../dev/stack';
import { E2E_MAILBOX_DIRECTORY, getE2eAddresses } from './addresses';

loadEnvironment();
const { serverUrl, previewUrl, mailPort } = getE2eAddresses();
const databaseUrl = new URL(process.env.DATABASE_URL ?? '');
databaseUrl.pathname += '_e2e';
const dataDirectory = `${process.cwd()}/.data/e2e`;
const previewPort = new URL(previewUrl).port;

Object.assign(process.env, {
  DATABASE_URL: databaseUrl.href,
  REDIS_KEY_PREFIX: databaseUrl.pathname.slice(1),
  PUBLIC_URL: serverUrl,
  PREVIEW_PORT: previewPort,
  MAIL_PORT: mailPort,
  MAILBOX_DIRECTORY: E2E_MAILBOX_DIRECTORY,
  MEDIA_DIRECTORY: `${dataDirectory}/media`,
  LOG_LEVEL: 'WARNING',
});

rmSync(dataDirectory, { recursive: true, force: true });
prepareDatabase('--drop-existing');
runCommands([
  ...listServerCommands(
    '--log-level warning --keep-alive 120 e2e.server.wsgi:app',
  ),
  {
    name: 'preview',
    command: `vite build dev/preview && vite preview dev/preview --strictPort --host 127.0.0.1 --port ${previewPort}`,
  },
]);
