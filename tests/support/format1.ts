import { readFileSync } from 'node:fs';
import { namedFiles } from './namedFiles';

export const format1 = JSON.parse(
  readFileSync(new URL('../engine/jobs/format1.json', import.meta.url), 'utf8'),
);

/** Stores the sample as its release did. Each file holds its own path. */
export const storeFormat1 = async (device) => {
  for (const [key, value] of Object.entries(format1)) {
    await device.store.setItem(key, JSON.stringify(value));
  }
  for (const path of namedFiles(format1)) {
    await device.files.write(path, Buffer.from(path));
  }
  return Object.values(format1).filter(({ job }) => job);
};
