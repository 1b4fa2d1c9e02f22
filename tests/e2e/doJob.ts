import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { App } from './pages/app';
import { placesOf, selectFiles } from './selectFiles';
import { watchGap } from './watchGap';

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

const makeFiles = async (
  app: App,
  { out, preset, settings = {} },
  selected,
) => {
  await app.button('Continue').click();
  if (preset) await app.settings.choosePreset(preset);
  await app.settings.fill(settings);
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
  return { status, ms, rows, outputs, warnings };
};

const finish = async (app: App, job, selected) => {
  if (await app.button('Continue').isDisabled())
    return readRefusals(app, selected);
  return job.action === 'ocr'
    ? readText(app, job.out)
    : makeFiles(app, job, selected);
};

/** Does a job through the screens, from Home to saved files, and says what they showed. */
export const doJob = async (app: App, job) => {
  const { files, out } = job;
  mkdirSync(out, { recursive: true });
  const gapAfter = await watchGap(app.page);
  const selection = await selectFiles(app, job);
  const { pickMs } = selection;
  const { rows, ...outcome } = await finish(app, job, selection.selected);
  const selected = await selection.selected();
  const places = placesOf(files, selected);
  const skipped = files
    .filter((_, index) => places[index] < 0)
    .map((file) => path.basename(file));

  const items = selected.map(({ source, ...seen }, order) => ({
    source,
    ...blankItem,
    ...seen,
    ...rows[order],
  }));
  return { ...outcome, pickMs, ...(await gapAfter(pickMs)), skipped, items };
};
