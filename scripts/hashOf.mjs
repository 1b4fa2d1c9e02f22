import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const filesIn = (input) =>
  fs.statSync(input).isDirectory()
    ? fs.readdirSync(input).flatMap((name) => filesIn(path.join(input, name)))
    : [input];

/** One hash over the names and contents of these files and folders. */
export const hashOf = (inputs) => {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
};
