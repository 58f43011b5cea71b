import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import path from 'node:path';
import {before, describe, it} from 'node:test';
import {
  createOutputDirectory,
  readText,
  runNode,
  runReactNative,
} from './project';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
const SETTINGS = {
  API_URL: 'https://api.railsight.invalid',
  SENTRY_DSN: 'https://key@sentry.invalid/1',
};
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|src\/testing|node_modules\/(react-dom|react-native-web))\/|\.test\.tsx?$/;

const outputDirectory = createOutputDirectory();

function listModulePaths(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readText(sourceMapPath));
  return sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

for (const platform of ['android', 'ios']) {
  describe(`${platform} release bundle`, () => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const sourceMapPath = `${bundlePath}.map`;

    before(() => {
      runReactNative(
        [
          'bundle',
          `--platform=${platform}`,
          '--entry-file=index.js',
          '--dev=false',
          // The native builds leave minification to hermesc.
          '--minify=false',
          `--bundle-output=${bundlePath}`,
          `--sourcemap-output=${sourceMapPath}`,
        ],
        SETTINGS,
      );
    });

    it('compiles with hermesc', () => {
      const bytecodePath = `${bundlePath}.hbc`;
      execFileSync(HERMESC, [
        '-emit-binary',
        '-O',
        '-w',
        '-out',
        bytecodePath,
        bundlePath,
      ]);
      assert.ok(statSync(bytecodePath).size > 0);
    });

    it('contains the app and no development module', () => {
      const modulePaths = listModulePaths(sourceMapPath);
      assert.ok(modulePaths.includes('src/App.tsx'));
      assert.deepEqual(
        modulePaths.filter(modulePath =>
          DEVELOPMENT_MODULE_PATTERN.test(modulePath),
        ),
        [],
      );
    });

    it('has the settings inlined, and no development server address', () => {
      const bundle = readText(bundlePath);
      assert.ok(bundle.includes(SETTINGS.API_URL));
      assert.ok(bundle.includes(SETTINGS.SENTRY_DSN));
      assert.ok(!bundle.includes('localhost:8000'));
    });
  });
}

it('rejects a cleartext API_URL in a release build', () => {
  assert.throws(
    () =>
      runNode(['-e', "require('@babel/core').transformFileSync('index.js')"], {
        API_URL: 'http://api.railsight.invalid',
        BABEL_ENV: 'production',
      }),
    /API_URL must be an https:\/\/ URL/,
  );
});
