import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after} from 'node:test';

export const APP_ID = 'com.railsight.app';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readPackageJson(): {
  version: string;
  dependencies: Record<string, string>;
} {
  return JSON.parse(readText('package.json'));
}

export function readAppName(): string {
  return JSON.parse(readText('app.json')).name;
}

/** Returns the sorted codes of the languages that the app is translated into. */
export function listLanguages(): string[] {
  return readdirSync('src/i18n')
    .filter(name => /^[a-z]{2}$/.test(name))
    .sort();
}

/** Creates a directory that is deleted after the current test file. */
export function createOutputDirectory(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'railsight-'));
  after(() => rmSync(outputDirectory, {recursive: true}));
  return outputDirectory;
}

/** Runs a Node script and returns its output. Throws on a non-zero exit code. */
export function runNode(
  args: string[],
  variables: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, args, {
    encoding: 'utf8',
    env: {...process.env, ...variables},
    stdio: 'pipe',
  });
}

export function runReactNative(
  args: string[],
  variables?: Record<string, string>,
): string {
  return runNode(['node_modules/react-native/cli.js', ...args], variables);
}
