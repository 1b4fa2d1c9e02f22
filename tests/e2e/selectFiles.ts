import path from 'node:path';
import type { App } from './pages/app';
import { Editor } from './pages/editor';
import { Scanner } from './pages/scanner';

const tiles = {
  compress: 'Compress',
  clean: 'Clean Metadata',
  pdf: 'Images to PDF',
  ocr: 'Compress',
};

const batchLimit = 50;

const scan = async (app: App, { files, preset, settings = {} }) => {
  const scanner = new Scanner(app.page);
  await app.button('Scan').click();
  const corners = await scanner.scanPage();
  await scanner.done();
  await app.selection.settled();
  const asImages = settings.output
    ? settings.output !== 'pdf'
    : preset && !['documentPdf', 'email'].includes(preset);
  await app.selection.choose(asImages ? 'Compress' : 'PDF');
  const source = path.basename(files[0]);
  return {
    pickMs: 0,
    selected: async () => [{ source, hadGps: false, corners }],
  };
};

const pick = async (app: App, { action, files, edits, straightenAll }) => {
  if (!tiles[action]) throw new Error(`Unknown action: ${action}`);
  const early =
    files.length <= batchLimit &&
    action !== 'ocr' &&
    !edits?.some(Boolean) &&
    !straightenAll;
  let pickMs = await app.pick(files.slice(0, batchLimit), tiles[action], {
    early,
  });
  for (let from = batchLimit; from < files.length; from += batchLimit) {
    pickMs += await app.selection.addMore(files.slice(from, from + batchLimit));
  }
  if (action === 'ocr') await app.selection.choose('OCR');
  const tilesSeen = await app.selection.watchItems();
  let items;
  const selected = async () =>
    (items ??= await tilesSeen()).map(({ name, hadGps, refused }) => ({
      source: name,
      hadGps,
      refused,
    }));
  return { pickMs, selected };
};

/** Each file's place on Selection, or -1 if it was skipped. */
export const placesOf = (files: string[], selected) => {
  let next = 0;
  return files.map((file) =>
    selected[next]?.source === path.basename(file) ? next++ : -1,
  );
};

/** Before the settings, so the crop is free; an exact size then takes its largest centred part. */
const edit = async (app: App, edits, places: number[]) => {
  for (const [index, wanted] of edits.entries()) {
    const { preset, ...inEditor } = wanted ?? {};
    if (Object.keys(inEditor).length === 0 || !(places[index] >= 0)) continue;
    await app.selection.edit(places[index]);
    await new Editor(app.page).apply(inEditor);
  }
};

/**
 * From Home to Selection, with the edits made. Files may still be arriving, so
 * call `selected` only once the job has begun or Continue stays disabled.
 */
export const selectFiles = async (app: App, job) => {
  const selection = await (job.action === 'scan' ? scan : pick)(app, job);
  if (job.edits?.some(Boolean)) {
    await edit(app, job.edits, placesOf(job.files, await selection.selected()));
  }
  if (job.straightenAll) await app.selection.straightenAll();
  return selection;
};
