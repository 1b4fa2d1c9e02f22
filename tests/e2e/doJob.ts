import { mkdirSync } from 'node:fs';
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

const blankItem = {
  error: null,
  output: null,
  targetMet: null,
  metaStripped: false,
  alreadyOptimal: false,
  text: null,
  corners: null,
};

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
  return { pickMs: 0, selected: [{ source, hadGps: false, corners }] };
};

const pick = async (app: App, { action, files }) => {
  if (!tiles[action]) throw new Error(`Unknown action: ${action}`);
  let pickMs = await app.pick(files.slice(0, batchLimit), tiles[action]);
  for (let from = batchLimit; from < files.length; from += batchLimit) {
    pickMs += await app.selection.addMore(files.slice(from, from + batchLimit));
  }
  if (action === 'ocr') await app.selection.choose('OCR');
  const items = await app.selection.items();
  const selected = items.map(({ name, hadGps }) => ({ source: name, hadGps }));
  return { pickMs, selected };
};

/** Each file's place on Selection, or -1 if it was skipped. */
const placesOf = (files: string[], selected) => {
  let next = 0;
  return files.map((file) =>
    selected[next]?.source === path.basename(file) ? next++ : -1,
  );
};

/** Before the settings, so the crop is free; an exact size then takes its largest centred part. */
const edit = async (app: App, edits, places: number[]) => {
  for (const [index, wanted] of edits.entries()) {
    if (!wanted || !(places[index] >= 0)) continue;
    await app.selection.edit(places[index]);
    await new Editor(app.page).apply(wanted);
  }
};

/** With nothing readable there is no job, and Selection says why. */
const readRefusals = async (app: App, selected) => {
  const notices = await app.page.getByRole('alert').allTextContents();
  const rows = selected.map(({ source }) => ({
    error: notices
      .find((words) => words.startsWith(`${source}: `))
      .slice(source.length + 2),
  }));
  return { status: 'failed', ms: 0, rows, outputs: [], warnings: [] };
};

const readText = async (app: App, out: string) => {
  const ms = await app.process('Continue');
  const rows = await app.textResult.pages();
  const outputs = rows.some(({ text }) => text)
    ? await app.results.save(out, 1, 'Share as .txt')
    : [];
  const status = rows.every(({ error }) => error) ? 'failed' : 'done';
  return { status, ms, rows, outputs, warnings: [] };
};

/** Null where the limit is not on the whole. */
const wholeTargetMet = async (app: App, warnings: string[]) => {
  if (warnings.some((words) => words.startsWith("Couldn't reach")))
    return false;
  return (await app.results.totals.getByText('Target met').isVisible()) || null;
};

const makeFiles = async (
  app: App,
  { out, preset, settings = {} },
  count: number,
) => {
  await app.button('Continue').click();
  if (preset) await app.settings.choosePreset(preset);
  await app.settings.fill(settings);
  const packed = await app.settings.packs();
  const ms = await app.process();
  const status = await app.results.status();
  const warnings = await app.results.warnings();
  const wholeMet = await wholeTargetMet(app, warnings);
  const rows = await app.results.rows(count);
  const made = rows.filter(({ error }) => !error);
  const outputs =
    made.length > 0
      ? await app.results.save(out, packed ? 1 : made.length)
      : [];
  for (const [index, row] of made.entries()) {
    if (!packed) row.output = outputs[index];
    row.targetMet = wholeMet ?? row.targetMet;
  }
  return { status, ms, rows, outputs, warnings };
};

const finish = async (app: App, job, selected) => {
  if (await app.button('Continue').isDisabled())
    return readRefusals(app, selected);
  return job.action === 'ocr'
    ? readText(app, job.out)
    : makeFiles(app, job, selected.length);
};

/** Does a job through the screens, from Home to saved files, and says what they showed. */
export const doJob = async (app: App, job) => {
  const { action, files, out } = job;
  mkdirSync(out, { recursive: true });
  const { pickMs, selected } = await (action === 'scan' ? scan : pick)(
    app,
    job,
  );
  const places = placesOf(files, selected);
  const skipped = files
    .filter((_, index) => places[index] < 0)
    .map((file) => path.basename(file));
  await edit(app, job.edits ?? [], places);
  const { rows, ...outcome } = await finish(app, job, selected);
  const items = selected.map(({ source, ...seen }, order) => ({
    source,
    ...blankItem,
    ...seen,
    ...rows[order],
  }));
  return { ...outcome, pickMs, skipped, items };
};
