// Run after every install, to note what node_modules now matches.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { hashOf } from './hashOf.mjs';

const stamp = 'node_modules/.installed';
const wanted = hashOf(['package-lock.json', 'patches']);

export const isInstalled = () =>
  existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted;

if (process.argv[2] === 'write') writeFileSync(stamp, wanted);
