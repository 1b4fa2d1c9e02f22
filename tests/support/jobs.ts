import { importPhoto } from '@/engine/intake/importPhoto';
import { orderedImages } from '@/engine/model/lookups';
import { newRecord } from '@/engine/jobs/newRecord';
import { defaultPrefs } from '@/engine/model/prefs';
import { defaultFields, settingsFormSchema } from '@/engine/model/settingsForm';
import { JobManager } from '@/engine/jobs/jobManager';
import { testDevice } from './testDevice';

export const openJobManager = async (device, onJobs = (_records) => {}) => {
  const seen = { jobs: [] };
  const jobManager = new JobManager(device, {
    onJobs: (records) => onJobs((seen.jobs = records)),
    onProgress() {},
  });
  await jobManager.open();
  return Object.assign(jobManager, { seen });
};

/** Imports `[name, bytes]` pairs and gives the record of a job on them. */
export const draftJob = async (
  device,
  sources,
  { action = 'compress', ...settings } = {},
) => {
  const id = device.newId();
  const items = [];
  for (const [name, bytes] of sources) {
    const item = await importPhoto(device, id, device.picked(name, bytes));
    if (item) items.push(item);
  }
  const defaults = settingsFormSchema.parse(
    defaultFields(action, defaultPrefs),
  );
  const target = settings.targetKB ? { mode: 'target', resize: 'auto' } : {};
  const chosen = { ...defaults, ...target, ...settings };
  return newRecord({ id, action, items }, chosen, defaultPrefs.namePattern);
};

/** Runs a whole job; `calls` then holds what the job itself asked of the codec. */
export const runOn = async (sources, settings = {}, device = testDevice()) => {
  const jobManager = await openJobManager(device);
  const draft = await draftJob(device, sources, settings);
  device.calls.decode.length = device.calls.encode.length = 0;
  await jobManager.start(draft);
  await jobManager.settled(draft.job.id);
  const storedJob = jobManager.storedJob(draft.job.id);
  const { record } = storedJob;
  const images = orderedImages(record);
  const saved = await Promise.all(
    images.map(async ({ uri }) => Buffer.from(await device.files.read(uri))),
  );
  return { device, jobManager, storedJob, record, images, saved };
};

export const runOne = async (bytes, settings = {}, device = testDevice()) => {
  const run = await runOn([['photo', bytes]], settings, device);
  const [item] = run.record.items;
  return { ...run, item, image: run.images[0], output: run.saved[0] };
};
