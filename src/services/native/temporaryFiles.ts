import {Dirs, FileSystem} from 'react-native-file-access';

const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/temporary`;

/** Returns a path in a private directory that is never backed up. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  if (!(await FileSystem.exists(TEMPORARY_DIRECTORY))) {
    await FileSystem.mkdir(TEMPORARY_DIRECTORY);
  }
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Deletes the photos and exports that a terminated process left behind. */
export function deleteTemporaryFiles(): Promise<void> {
  return deleteIfPresent(TEMPORARY_DIRECTORY);
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
