/** Writes the version and licence texts that the About screen shows. */
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

const OUTPUT_PATH = 'src/scenes/about/about.json';
const FONT_DIRECTORY = 'src/assets/fonts';
const FONT_LICENSE_FILES = {
  Nunito: 'Nunito-LICENSE.txt',
  'Gothic A1': 'GothicA1-LICENSE.txt',
};

interface Manifest {
  version: string;
  license: string;
  dependencies: Record<string, string>;
}

interface License {
  name: string;
  license: string;
  text: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, so that paragraphs reflow on a phone. */
function readLicenseText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/^#+ /gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readLibraryLicense(name: string): License {
  const directory = join('node_modules', name);
  const {license} = readManifest(directory);
  const fileName = readdirSync(directory).find(file =>
    /^licen[cs]e/i.test(file),
  );
  const text = fileName
    ? readLicenseText(join(directory, fileName))
    : `https://spdx.org/licenses/${license}.html`;
  return {name, license, text};
}

const {version, dependencies} = readManifest('.');
const about = {
  version,
  fonts: Object.entries(FONT_LICENSE_FILES).map(([name, fileName]) => ({
    name,
    license: 'OFL-1.1',
    text: readLicenseText(join(FONT_DIRECTORY, fileName)),
  })),
  libraries: Object.keys(dependencies).map(readLibraryLicense),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(about, null, 2)}\n`);
