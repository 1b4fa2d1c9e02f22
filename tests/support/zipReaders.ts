import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from './diskFiles';

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, {
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

const extractors = {
  unzip: (zip, into) => run('unzip', '-q', zip, '-d', into),
  '7-Zip': (zip, into) => run('7z', 'x', `-o${into}`, zip),
  bsdtar: (zip, into) => run('bsdtar', '-xf', zip, '-C', into),
  Python: (zip, into) => run('python3', '-m', 'zipfile', '-e', zip, into),
};

export const zipReaders = Object.keys(
  extractors,
) as (keyof typeof extractors)[];

/** The files that a reader puts on disk, by name. Throws if it finds a fault. */
export const extractZip = (zip: string, reader = zipReaders[0]) => {
  const into = scratchFolder();
  extractors[reader](zip, into);
  return new Map(
    readdirSync(into).map((name) => [
      name,
      readFileSync(path.join(into, name)),
    ]),
  );
};

const describeArchive = `
import json, sys, zipfile
archive = zipfile.ZipFile(sys.argv[1])
print(json.dumps({'comment': archive.comment.hex(), 'entries': [
  {'name': e.filename, 'bytes': e.file_size, 'method': e.compress_type,
   'flags': e.flag_bits, 'date': e.date_time, 'extra': e.extra.hex(),
   'comment': e.comment.hex()} for e in archive.infolist()]}))`;

/** The archive's directory, in order, as Python's zipfile reads it. */
export const listZip = (zip: string) =>
  JSON.parse(run('python3', '-c', describeArchive, zip));
