import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const searchPath: string = process.env.PATH ?? '';

const onPath = searchPath
  .split(delimiter)
  .flatMap(folder => ['chromium', 'chromium-browser'].map(name => join(folder, name)))
  .find(path => existsSync(path));

export const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? onPath;
