import {writeFileSync} from 'node:fs';
import path from 'node:path';

const DOMAIN_DIRECTORY = path.join(__dirname, '../../src/domain');
const FRACTION_DIGITS = 5;

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number'
    ? Number(value.toFixed(FRACTION_DIGITS))
    : value;
}

/** Writes a JSON array with one item a line. `relativePath` is under `src/domain`. */
export function writeContent(
  relativePath: string,
  items: readonly object[],
): void {
  const lines = items.map(item => JSON.stringify(item, roundNumber));
  writeFileSync(
    path.join(DOMAIN_DIRECTORY, relativePath),
    `[\n${lines.join(',\n')}\n]\n`,
  );
  console.log(`Wrote ${items.length} items to src/domain/${relativePath}`);
}
