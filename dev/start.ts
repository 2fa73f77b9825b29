/** The entry point of `npm run dev`. */
import logins from './logins.json';
import {
  listServerCommands,
  loadEnvironment,
  prepareDatabase,
  runCommands,
} from './stack';

loadEnvironment();
prepareDatabase('--demo-data');

const { PUBLIC_URL, PREVIEW_PORT, METRO_PORT } = process.env;

console.log(`\nBrowser preview: http://localhost:${PREVIEW_PORT}`);
console.log(`Server:          ${PUBLIC_URL}`);
console.log(`\nDemo logins, all with the password ${logins.password}`);
for (const [role, { email }] of Object.entries(logins.users)) {
  console.log(`  ${role.padEnd(15)}${email}`);
}
console.log('\nPress Ctrl-C to stop.\n');

runCommands([
  ...listServerCommands('--reload dev.server.wsgi:app'),
  {
    name: 'metro',
    command: `react-native start --no-interactive --port ${METRO_PORT}`,
  },
  {
    name: 'preview',
    command: `vite dev/preview --strictPort --port ${PREVIEW_PORT}`,
  },
]);
