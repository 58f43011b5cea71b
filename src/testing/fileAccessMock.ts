export const storedFiles = new Map<string, string>();

const DIRECTORY_MARKER = '<directory>';

/** Follows the Android module: mkdir rejects an existing path, unlink a missing one. */
export const FileSystem = {
  exists: async (path: string) => storedFiles.has(path),
  async mkdir(path: string) {
    if (storedFiles.has(path)) {
      throw new Error(`'${path}' already exists.`);
    }
    storedFiles.set(path, DIRECTORY_MARKER);
  },
  async writeFile(path: string, content: string) {
    storedFiles.set(path, content);
  },
  async unlink(path: string) {
    if (!storedFiles.has(path)) {
      throw new Error(`Failed to unlink '${path}'.`);
    }
    for (const storedPath of storedFiles.keys()) {
      if (storedPath === path || storedPath.startsWith(`${path}/`)) {
        storedFiles.delete(storedPath);
      }
    }
  },
};

export const Dirs = {CacheDir: '/cache'};

export function listFilePaths() {
  return [...storedFiles.keys()].filter(
    path => storedFiles.get(path) !== DIRECTORY_MARKER,
  );
}
