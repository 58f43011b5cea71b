import {parse as parseProject} from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {it} from 'node:test';
import {parse as parsePlist} from 'plist';
import {
  APP_ID,
  listLanguages,
  readAppName,
  readPackageJson,
  readText,
} from './project';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  sourceTree?: string;
  buildSettings?: Record<string, unknown>;
}

const APP_DIRECTORY = 'ios/Railsight';
const ICON_FONT = 'MaterialDesignIcons.ttf';

const projectText = readText('ios/Railsight.xcodeproj/project.pbxproj');
const objectsById = parseProject(projectText).objects as Record<
  string,
  ProjectObject
>;
const objects = Object.values(objectsById);
const info = readPlist('Info.plist');

function readPlist(fileName: string): Record<string, unknown> {
  return parsePlist(readText(`${APP_DIRECTORY}/${fileName}`)) as Record<
    string,
    unknown
  >;
}

function listPhaseFileNames(phaseType: string): (string | undefined)[] {
  const fileIds = objects.find(({isa}) => isa === phaseType)?.files ?? [];
  return fileIds
    .map(id => objectsById[objectsById[id].fileRef ?? ''].name)
    .sort();
}

it('defines every object id that the project references', () => {
  const referencedIds = projectText.match(/\b[0-9A-F]{24}\b/g) ?? [];
  assert.deepEqual(
    referencedIds.filter(id => !(id in objectsById)),
    [],
  );
});

it('references only files that exist', () => {
  const filePaths = objects
    .filter(
      ({isa, sourceTree}) =>
        isa === 'PBXFileReference' && sourceTree === '<group>',
    )
    .map(fileReference => `ios/${fileReference.path}`)
    // `pod install` generates these.
    .filter(filePath => !filePath.endsWith('.xcconfig'));
  assert.ok(filePaths.length > 0);
  assert.deepEqual(
    filePaths.filter(filePath => !existsSync(filePath)),
    [],
  );
});

it('compiles every Swift file', () => {
  assert.deepEqual(
    listPhaseFileNames('PBXSourcesBuildPhase'),
    readdirSync(APP_DIRECTORY)
      .filter(name => name.endsWith('.swift'))
      .sort(),
  );
});

it('copies every resource', () => {
  assert.deepEqual(listPhaseFileNames('PBXResourcesBuildPhase'), [
    'Images.xcassets',
    'InfoPlist.strings',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
    'fonts',
  ]);
});

it('has the app id and the version of package.json in both configurations', () => {
  const expected = [APP_ID, readPackageJson().version];
  assert.deepEqual(
    objects.flatMap(({buildSettings}) =>
      buildSettings?.INFOPLIST_FILE
        ? [
            [
              buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
              buildSettings.MARKETING_VERSION,
            ],
          ]
        : [],
    ),
    [expected, expected],
  );
});

it('has every image that the asset catalog names', () => {
  for (const setName of ['AppIcon.appiconset', 'LaunchLogo.imageset']) {
    const setDirectory = `${APP_DIRECTORY}/Images.xcassets/${setName}`;
    for (const {filename} of JSON.parse(
      readText(`${setDirectory}/Contents.json`),
    ).images) {
      assert.ok(existsSync(`${setDirectory}/${filename}`), filename);
    }
  }
});

it('registers every font', () => {
  const textFonts = readdirSync('src/assets/fonts')
    .filter(name => name.endsWith('.ttf'))
    .map(name => `fonts/${name}`);
  assert.deepEqual(info.UIAppFonts, [...textFonts.sort(), ICON_FONT]);
});

it('declares every app language, with its camera permission text', () => {
  assert.deepEqual(info.CFBundleLocalizations, listLanguages());
  for (const language of listLanguages()) {
    const filePath = `Railsight/${language}.lproj/InfoPlist.strings`;
    assert.ok(
      objects.some(object => object.path === filePath),
      filePath,
    );
    assert.match(
      readText(`ios/${filePath}`),
      /^"NSCameraUsageDescription" = "[^"]+";$/m,
    );
  }
});

it('has a usage description for the camera only', () => {
  assert.deepEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ['NSCameraUsageDescription'],
  );
});

it('allows cleartext only on the local network, which release builds turn off', () => {
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  assert.match(projectText, /NSAllowsLocalNetworking false/);
});

it('starts the component that index.js registers from the scene delegate', () => {
  assert.match(
    JSON.stringify(info.UIApplicationSceneManifest),
    /\.SceneDelegate"/,
  );
  assert.ok(
    readText(`${APP_DIRECTORY}/SceneDelegate.swift`).includes(
      `"${readAppName()}"`,
    ),
  );
});

it('declares no tracking in the privacy manifest', () => {
  assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
});
