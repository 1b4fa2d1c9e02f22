import { JobManager } from '@/engine/jobs/jobManager';
import { noEdit } from '@/engine/model/edit';
import { orderedImages } from '@/engine/model/lookups';
import { defaultPrefs } from '@/engine/model/prefs';
import { settingsFor } from '@/engine/model/settingsForm';
import { testDevice } from './testDevice';

/** Launches the app's engine on this device; `seen.jobs` follows the history. */
export const openJobManager = async (device, onJobs = (_records) => {}) => {
  const seen = { jobs: [] };
  const jobManager = new JobManager(device, {
    onJobs: (records) => onJobs((seen.jobs = records)),
    onDraft() {},
    onTasks() {},
    onProgress() {},
  });
  await jobManager.open();
  await jobManager.settled();
  const recordOf = (id) => seen.jobs.find(({ job }) => job.id === id);
  return Object.assign(jobManager, { seen, recordOf });
};

/** Selects `[name, bytes]` pairs; a third entry is the edit, or `{ kind, edit }`. */
export const select = async (jobManager, sources, action = 'compress') => {
  const { device, draft } = jobManager;
  await draft.open(action);
  await draft.add(
    sources.map(([name, bytes, extra]) => ({
      ...device.picked(name, bytes),
      kind: extra?.kind,
      edit: {
        ...noEdit,
        ...(extra && 'rotation' in extra ? extra : extra?.edit),
      },
    })),
  );
  return draft.current;
};

/** Quality mode unless there is a target, which brings Resize on Auto. */
export const settingsOf = ({ action = 'compress', ...settings } = {}) => ({
  ...settingsFor({ action, items: [], changedFields: {} }, defaultPrefs),
  ...(action !== 'pdf' && { resize: 'none' }),
  mode: 'quality',
  targetKB: null,
  targetScope: 'each',
  format: 'keep',
  ...(settings.targetKB && { mode: 'target', resize: 'auto' }),
  ...settings,
});

export const processDraft = (jobManager, settings = {}, own = undefined) =>
  jobManager.process(settingsOf(settings), defaultPrefs.namePattern, own);

/** Runs a whole job; `calls` then holds what the job itself asked of the codec. */
export const runOn = async (sources, settings = {}, device = testDevice()) => {
  const jobManager = await openJobManager(device);
  await select(jobManager, sources, settings.action);
  device.calls.decode.length = device.calls.encode.length = 0;
  const id = await processDraft(jobManager, settings);
  await jobManager.settled();
  const record = jobManager.recordOf(id);
  const images = orderedImages(record);
  const saved = await Promise.all(
    images.map(async ({ uri }) => Buffer.from(await device.files.read(uri))),
  );
  return { device, jobManager, id, record, images, saved };
};

export const runOne = async (bytes, settings = {}, device = testDevice()) => {
  const run = await runOn([['photo', bytes]], settings, device);
  const [item] = run.record.items;
  return { ...run, item, image: run.images[0], output: run.saved[0] };
};
