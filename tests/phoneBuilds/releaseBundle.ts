import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import path from 'node:path';
import { scratchFolder } from '../support/diskFiles';
import { expo } from './expo';

const read = (file: string) => readFileSync(file, 'utf8');

/** Exports a release as the text that Hermes would be given to compile. */
export const exportRelease = async (platform: string) => {
  const folder = scratchFolder();
  await expo([
    ...['export', '--platform', platform, '--output-dir', folder],
    ...['--no-bytecode', '--no-minify', '--source-maps', '--dump-assetmap'],
  ]);
  const { fileMetadata } = JSON.parse(read(path.join(folder, 'metadata.json')));
  const file = path.join(folder, fileMetadata[platform].bundle);
  const payload = JSON.parse(read(`${file}.map`));
  const map = new SourceMap(payload);
  const assets = JSON.parse(read(path.join(folder, 'assetmap.json')));
  return {
    file,
    code: read(file),
    sources: payload.sources as string[],
    assets: Object.values(assets).flatMap(({ files }) => files) as string[],
    // Only the lines that Metro adds have no source.
    sourceAt: ({ line, column }): string =>
      map.findEntry(line - 1, column).originalSource ?? '/node_modules/metro',
  };
};

export type Bundle = Awaited<ReturnType<typeof exportRelease>>;

/** The package that a file belongs to, or the file itself if it is the app's. */
export const ownerOf = (source: string) =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? source;
