import {readFileSync} from 'node:fs';
import about from './about.json';

const manifest = JSON.parse(readFileSync('package.json', 'utf8'));

describe('about.json is current (run `npm run generate:about` if not)', () => {
  test('has the version of the app', () => {
    expect(about.version).toBe(manifest.version);
  });

  test('has the licence of every dependency', () => {
    expect(about.libraries.map(library => library.name)).toEqual(
      Object.keys(manifest.dependencies),
    );
  });
});
