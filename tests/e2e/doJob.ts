import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { App } from './pages/app';
import { Scanner } from './pages/scanner';

const tiles = {
  compress: 'Compress',
  clean: 'Clean Metadata',
  pdf: 'Images to PDF',
  ocr: 'Compress',
};

const batchLimit = 50;

const blankItem = {
  error: null,
  output: null,
  targetMet: null,
  metaStripped: false,
  alreadyOptimal: false,
  text: null,
  corners: null,
};

const select = async (app: App, { action, files, settings = {} }) => {
  if (action === 'scan') {
    const scanner = new Scanner(app.page);
    await app.button('Scan').click();
    const corners = await scanner.scanPage();
    await scanner.done();
    await app.selection.settled();
    const asImages = ['files', 'zip'].includes(settings.output);
    await app.selection.choose(asImages ? 'Compress' : 'PDF');
    return [{ source: path.basename(files[0]), hadGps: false, corners }];
  }
  if (!tiles[action]) throw new Error(`Unknown action: ${action}`);
  await app.pick(files.slice(0, batchLimit), tiles[action]);
  for (let from = batchLimit; from < files.length; from += batchLimit) {
    await app.selection.addMore(files.slice(from, from + batchLimit));
  }
  if (action === 'ocr') await app.selection.choose('OCR');
  const items = await app.selection.items();
  return items.map(({ name, hadGps }) => ({ source: name, hadGps }));
};

const readText = async (app: App, out: string) => {
  const ms = await app.process('Continue');
  const rows = await app.textResult.pages();
  const outputs = rows.some(({ text }) => text)
    ? await app.results.save(out, 1, 'Share as .txt')
    : [];
  const status = rows.every(({ error }) => error) ? 'failed' : 'done';
  return { status, ms, rows, outputs };
};

const makeFiles = async (app: App, out: string, settings, count: number) => {
  await app.button('Continue').click();
  await app.settings.fill(settings);
  const ms = await app.process();
  const status = await app.results.status();
  const packed = await app.field('File name').isVisible();
  const archiveMissed = await app
    .text(/^Couldn't reach/)
    .first()
    .isVisible();
  const rows = await app.results.rows(count);
  const made = rows.filter(({ error }) => !error);
  const outputs =
    made.length > 0
      ? await app.results.save(out, packed ? 1 : made.length)
      : [];
  for (const [index, row] of made.entries()) {
    if (!packed) row.output = outputs[index];
    else if (settings.targetScope === 'archive') row.targetMet = !archiveMissed;
  }
  return { status, ms, rows, outputs };
};

/** Does a job through the screens, from Home to saved files, and says what they showed. */
export const doJob = async (app: App, job) => {
  const { action, files, out, settings = {} } = job;
  mkdirSync(out, { recursive: true });
  const selected = await select(app, job);
  const skipped = files.map((file) => path.basename(file));
  for (const { source } of selected) skipped.splice(skipped.indexOf(source), 1);
  if (selected.length === 0) {
    return { status: 'failed', ms: 0, skipped, outputs: [], items: [] };
  }
  const { status, ms, rows, outputs } =
    action === 'ocr'
      ? await readText(app, out)
      : await makeFiles(app, out, settings, selected.length);
  const items = selected.map(({ source, ...seen }, order) => ({
    source,
    ...blankItem,
    ...seen,
    ...rows[order],
  }));
  return { status, ms, skipped, outputs, items };
};
