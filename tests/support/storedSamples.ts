import { readFileSync } from 'node:fs';
import { namedFiles } from './namedFiles';

const read = (name: string) =>
  JSON.parse(
    readFileSync(new URL(`../engine/jobs/${name}`, import.meta.url), 'utf8'),
  );

export const format1 = read('format1.json');
export const format2 = read('format2.json');
export const format3 = read('format3.json');

/** Stores a sample as its release did, and gives its jobs. Each file holds its own path. */
export const storeSample = async (device, sample) => {
  for (const [key, value] of Object.entries(sample)) {
    await device.store.setItem(key, JSON.stringify(value));
  }
  for (const path of namedFiles(sample)) {
    await device.files.write(path, Buffer.from(path));
  }
  return Object.values(sample).filter(({ job }) => job);
};
