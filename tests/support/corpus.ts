import { readdirSync } from 'node:fs';
import path from 'node:path';

const root = path.resolve(process.env.CORPUS ?? '../shared/corpus');

export const corpusFile = (name: string) => path.join(root, name);

export const corpusFolder = (folder: string) =>
  readdirSync(corpusFile(folder))
    .sort()
    .map((name) => path.join(root, folder, name));
