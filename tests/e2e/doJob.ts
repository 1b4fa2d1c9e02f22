import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { App } from './pages/app';
import { placesOf, selectFiles } from './selectFiles';
import { watchGap } from './watchGap';
import { readPreview, watchPreview } from './watchPreview';

const blankItem = {
  error: null,
  output: null,
  targetMet: null,
  metaStripped: false,
  alreadyOptimal: false,
  text: null,
  corners: null,
};

/** With nothing readable there is no job, and Selection says why. */
const readRefusals = async (app: App, selected) => {
  const notices = await app.page.getByRole('alert').allTextContents();
  const rows = (await selected()).map(({ source }) => ({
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

/** The preview leaves out the files that were skipped or refused. */
const chooseOwnPresets = async (app: App, { files, edits = [] }, selected) => {
  if (!edits.some((edit) => edit?.preset)) return;
  const items = await selected();
  for (const [index, place] of placesOf(files, items).entries()) {
    const preset = edits[index]?.preset;
    if (!preset || place < 0) continue;
    const { source, refused } = items[place];
    if (refused)
      throw new Error(`${source} was refused, so it takes no preset.`);
    const before = items.slice(0, place).filter((item) => !item.refused);
    await app.settings.choosePresetFor(before.length, preset);
  }
};

const firstPreview = async (app: App, previews) => {
  await app.settings.show(0);
  const shown = await readPreview(app.page);
  return shown && { ...shown, ms: await previews.lastMs() };
};

const makeFiles = async (app: App, job, selected, previews) => {
  const { out, preset, settings = {}, waitForPreview } = job;
  await app.button('Continue').click();
  if (preset) await app.settings.choosePreset(preset);
  await app.settings.fill(settings);
  await chooseOwnPresets(app, job, selected);
  const previewed = waitForPreview && {
    preview: await firstPreview(app, previews),
  };
  const packed = await app.settings.packs();
  const ms = await app.process();
  const status = await app.results.status();
  const warnings = await app.results.warnings();
  const wholeMet = await wholeTargetMet(app, warnings);
  const rows = await app.results.rows((await selected()).length);
  const made = rows.filter(({ error }) => !error);
  const outputs =
    made.length > 0
      ? await app.results.save(out, packed ? 1 : made.length)
      : [];
  for (const [index, row] of made.entries()) {
    if (!packed) row.output = outputs[index];
    row.targetMet = wholeMet ?? row.targetMet;
  }
  return { status, ms, ...previewed, rows, outputs, warnings };
};

const finish = async (app: App, job, selected, previews) => {
  if (await app.button('Continue').isDisabled())
    return readRefusals(app, selected);
  return job.action === 'ocr'
    ? readText(app, job.out)
    : makeFiles(app, job, selected, previews);
};

/** Does a job through the screens, from Home to saved files, and says what they showed. */
export const doJob = async (app: App, job) => {
  const { files, out } = job;
  mkdirSync(out, { recursive: true });
  const gapAfter = await watchGap(app.page);
  const previews = await watchPreview(app.page);
  const selection = await selectFiles(app, job);
  const { pickMs } = selection;
  const { rows, ...outcome } = await finish(
    app,
    job,
    selection.selected,
    previews,
  );
  const selected = await selection.selected();
  const places = placesOf(files, selected);
  const skipped = files
    .filter((_, index) => places[index] < 0)
    .map((file) => path.basename(file));

  const items = selected.map(({ source, refused, ...seen }, order) => ({
    source,
    ...blankItem,
    ...seen,
    ...rows[order],
  }));
  const gap = await gapAfter(pickMs, await previews.stop());
  return { ...outcome, pickMs, ...gap, skipped, items };
};
