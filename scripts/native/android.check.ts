import {XMLParser, XMLValidator} from 'fast-xml-parser';
import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {it} from 'node:test';
import {listLanguages, readAppName, readPackageJson, readText} from './project';

type Attributes = Record<string, string>;

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => tagName === 'uses-permission',
});
const mainPaths = readdirSync(MAIN_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
}).map(filePath => path.join(MAIN_DIRECTORY, filePath));
const xmlPaths = mainPaths.filter(filePath => filePath.endsWith('.xml'));

function readPermissions(manifestPath: string): Attributes[] {
  return parser.parse(readText(manifestPath)).manifest['uses-permission'] ?? [];
}

function getPermissionName(permission: Attributes): string {
  return permission['android:name'].replace('android.permission.', '');
}

/** A resource is a file in a directory of its type, or an entry in values/. */
function hasResource(type: string, name: string): boolean {
  return mainPaths.some(filePath => {
    const directoryType = path.basename(path.dirname(filePath)).split('-')[0];
    return directoryType === 'values'
      ? readText(filePath).includes(`<${type} name="${name}"`)
      : directoryType === type && path.parse(filePath).name === name;
  });
}

it('has well-formed XML files', () => {
  for (const xmlPath of xmlPaths) {
    assert.equal(XMLValidator.validate(readText(xmlPath)), true, xmlPath);
  }
});

it('defines every resource that it references', () => {
  const references = xmlPaths.flatMap(xmlPath => [
    ...readText(xmlPath).matchAll(/@(\w+)\/(\w+)/g),
  ]);
  assert.deepEqual(
    references
      // AppCompat defines the abc_ resources.
      .filter(
        ([, type, name]) =>
          !name.startsWith('abc_') && !hasResource(type, name),
      )
      .map(([reference]) => reference),
    [],
  );
});

it('has the notification icon that reminders name', () => {
  assert.ok(hasResource('drawable', 'ic_notification'));
});

it('requests only the documented permissions', () => {
  assert.deepEqual(
    readPermissions(MANIFEST_PATH)
      .filter(permission => permission['tools:node'] !== 'remove')
      .map(getPermissionName),
    [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ],
  );
});

it("keeps or removes each permission in the libraries' source manifests", () => {
  const listedNames = readPermissions(MANIFEST_PATH).map(getPermissionName);
  const libraryNames = Object.keys(readPackageJson().dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(readPermissions)
    .map(getPermissionName);
  assert.deepEqual(
    libraryNames.filter(name => !listedNames.includes(name)),
    [],
  );
});

it('leaves cleartext traffic to the build type', () => {
  const {application} = parser.parse(readText(MANIFEST_PATH)).manifest;
  assert.equal(
    application['android:usesCleartextTraffic'],
    '${usesCleartextTraffic}',
  );
});

it('declares every app language', () => {
  const locales: Attributes[] = parser.parse(
    readText(`${MAIN_DIRECTORY}/res/xml/locales_config.xml`),
  )['locale-config'].locale;
  assert.deepEqual(
    locales.map(locale => locale['android:name']),
    listLanguages(),
  );
});

it('starts the component that index.js registers', () => {
  const activity = readText(
    `${MAIN_DIRECTORY}/java/com/railsight/app/MainActivity.kt`,
  );
  assert.ok(activity.includes(`"${readAppName()}"`));
});
