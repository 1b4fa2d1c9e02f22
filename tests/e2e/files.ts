import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../support/diskFiles';
import { photoJpeg } from '../support/photos';
import { doJob } from './doJob';

/** Writes a file for the picker to choose. */
export const onDisk = (name: string, bytes: Uint8Array | string) => {
  const file = path.join(scratchFolder(), name);
  writeFileSync(file, bytes);
  return file;
};

export const photosOnDisk = (count: number, options = {}) =>
  Promise.all(
    Array.from({ length: count }, async (_, seed) =>
      onDisk(`photo ${seed + 1}.jpg`, await photoJpeg({ ...options, seed })),
    ),
  );

/** A whole job through the screens; `saved` holds the bytes that Save gave. `more` takes `preset` and `edits`. */
export const run = async (app, action, files, settings = {}, more = {}) => {
  await app.home();
  const out = scratchFolder();
  const report = await doJob(app, { action, files, settings, out, ...more });
  return { ...report, saved: report.outputs.map((file) => readFileSync(file)) };
};

/** Every file in the app's storage. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const found = [];
    const folders = [['', await navigator.storage.getDirectory()]];
    for (const [prefix, folder] of folders) {
      try {
        for await (const [name, entry] of folder.entries()) {
          if (entry.kind === 'file') found.push(prefix + name);
          else folders.push([`${prefix}${name}/`, entry]);
        }
      } catch (error) {
        // The app may have removed the folder since it was listed.
        if (error.name !== 'NotFoundError') throw error;
      }
    }
    return found.sort();
  });

export const storedRecords = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('job:'))
      .map((key) => JSON.parse(localStorage.getItem(key))),
  );
