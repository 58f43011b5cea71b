import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {it} from 'node:test';
import {
  APP_ID,
  createOutputDirectory,
  readPackageJson,
  runNode,
  runReactNative,
} from './project';

/** The part of the output of `react-native config` that is checked. */
interface AutolinkingConfig {
  project: {android: {packageName: string}};
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
const outputDirectory = createOutputDirectory();
const nativeDependencies = Object.keys(readPackageJson().dependencies).filter(
  name => existsSync(`node_modules/${name}/android`),
);

it('finds the Android application id', () => {
  assert.equal(config.project.android.packageName, APP_ID);
});

for (const platform of ['android', 'ios']) {
  it(`autolinks every native dependency on ${platform}`, () => {
    assert.ok(nativeDependencies.length > 0);
    assert.deepEqual(
      nativeDependencies.filter(
        name => !config.dependencies[name]?.platforms[platform],
      ),
      [],
    );
  });

  it(`generates native code from every library's specs on ${platform}`, () => {
    const platformDirectory = `${outputDirectory}/${platform}`;
    runNode([
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${platformDirectory}`,
    ]);
    const generatedPaths = readdirSync(platformDirectory, {
      recursive: true,
      encoding: 'utf8',
    });
    assert.ok(generatedPaths.some(filePath => filePath.includes('rnscreens')));
  });
}
