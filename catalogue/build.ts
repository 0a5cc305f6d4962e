import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { bundle } from './bundle';
import { CatalogueError, refuse } from './readTable';
import { readTables } from './readTables';

// Checks the tables and writes the app's JSON. With --check it only says whether the JSON is stale.

const OUTPUT = join(__dirname, '../src/data/generated');

/** One record a line, so that a corrected figure is a one-line diff. */
const toJson = (records: object[]) =>
  `[\n${records.map(record => JSON.stringify(record)).join(',\n')}\n]\n`;

function build(checkOnly: boolean): void {
  const files = Object.entries(bundle(readTables(join(__dirname, 'tables')))).map(
    ([name, records]) => ({
      name,
      path: join(OUTPUT, `${name}.json`),
      json: toJson(records),
    }),
  );

  if (checkOnly) {
    const stale = files.filter(
      ({ path, json }) => !existsSync(path) || readFileSync(path, 'utf8') !== json,
    );
    refuse(stale.map(({ name }) => `${name}.json is stale. Run: npm run catalogue`));
  } else {
    mkdirSync(OUTPUT, { recursive: true });
    files.forEach(({ path, json }) => writeFileSync(path, json));
  }
}

try {
  build(parseArgs({ options: { check: { type: 'boolean', default: false } } }).values.check);
  console.log('The bundled catalogue matches the tables.');
} catch (error) {
  if (!(error instanceof CatalogueError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
