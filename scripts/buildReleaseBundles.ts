/** Builds both release bundles, compiles them with Hermes, and checks what they contain. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = '.data/bundles';
const DEVELOPMENT_SOURCE = /^(dev|test|e2e|node_modules\/react-native-web)\//;
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function buildBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync('react-native', ['bundle', ...options.split(' ')], {
    stdio: 'inherit',
  });
  execFileSync(
    HERMES_COMPILER,
    ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE.test(relative('.', source)),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, none of them for development`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
