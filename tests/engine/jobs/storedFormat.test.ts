import { expect, test } from 'vitest';
import { loadPrefs, defaultPrefs } from '@/engine/model/prefs';
import {
  format1,
  format2,
  format3,
  storeSample,
} from '../../support/storedSamples';
import { openJobManager, runOn } from '../../support/jobs';
import { keepExports } from '../../support/keepingExporter';
import { namedFiles } from '../../support/namedFiles';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';

const sources = [['a.jpg', await photoJpeg({ width: 64, height: 48 })]];

const editAsOneValue = ({ corners, crop = null, rotation, ...item }) =>
  item.facts
    ? { ...item, edit: { covers: [], corners, crop, rotation } }
    : item;

const inFormat3 = (record) => ({
  ...record,
  version: 3,
  items: record.items.map(editAsOneValue),
});

const inFormat2 = ({ job, settings, items, images, bundle, texts }) => {
  const { stripMeta, stretch, targetScope, ...kept } = settings;
  const output = ({ metaStripped, exifBytes, ...rest }) => ({
    ...rest,
    privacy: metaStripped ? 'full' : 'off',
    carried: exifBytes ? ['other'] : [],
  });
  return {
    version: 2,
    ...{ job, items, texts },
    settings: {
      ...kept,
      privacy: stripMeta ? 'full' : 'off',
      fit: stretch ? 'stretch' : 'crop',
      targetScope: { archive: 'whole', each: 'each' }[targetScope],
    },
    images: images.map(output),
    bundle: bundle && output(bundle),
  };
};

test('what format 1 stored opens whole, and saves byte for byte', async () => {
  const device = testDevice();
  const records = await storeSample(device, format1);
  const saved = keepExports(device);
  const jobManager = await openJobManager(device);
  const { version, lastMode, lastTargetKB, ...prefs } = format1.prefs;
  expect(await loadPrefs(device.store)).toMatchObject(prefs);
  expect(jobManager.seen.jobs).toMatchObject(
    records.map(inFormat2).map(inFormat3),
  );

  for (const { job } of records) await jobManager.save(job.id, 'files');
  expect(saved).toEqual(
    records
      .flatMap(({ bundle, images }) => bundle ?? images)
      .map(({ name, uri }) => ({ name, bytes: Buffer.from(uri) })),
  );
  expect((await openJobManager(device)).seen.jobs).toEqual(
    jobManager.seen.jobs,
  );
  expect(device.storedFiles()).toEqual(namedFiles(format1));
});

test('format 1 with privacy off and a stretched size keeps both', async () => {
  const device = testDevice();
  const [sample] = await storeSample(device, format1);
  const record = {
    ...sample,
    settings: { ...sample.settings, stripMeta: false, stretch: true },
    images: [{ ...sample.images[0], metaStripped: false, exifBytes: 644 }],
  };
  await device.store.setItem(`job:${record.job.id}`, JSON.stringify(record));
  expect((await openJobManager(device)).recordOf(record.job.id)).toMatchObject({
    settings: { privacy: 'off', fit: 'stretch' },
    images: [{ privacy: 'off', carried: ['other'] }],
  });
});

test('what format 2 stored opens whole, with its selection and presets', async () => {
  const device = testDevice();
  const records = await storeSample(device, format2);
  const jobManager = await openJobManager(device);
  const draft = Object.values(format2).find(({ status }) => status === 'draft');
  expect(await loadPrefs(device.store)).toMatchObject(format2.prefs);
  expect(jobManager.seen.jobs).toMatchObject(records.map(inFormat3));
  expect(jobManager.draft.current).toMatchObject(inFormat3(draft));
  expect(device.storedFiles()).toEqual(namedFiles(format2));
});

test('what format 3 stored opens whole, with covers and each picture’s own settings', async () => {
  const device = testDevice();
  const records = await storeSample(device, format3);
  const jobManager = await openJobManager(device);
  const draft = Object.values(format3).find(({ status }) => status === 'draft');
  expect(await loadPrefs(device.store)).toMatchObject(format3.prefs);
  expect(jobManager.seen.jobs).toMatchObject(records);
  expect(jobManager.draft.current).toMatchObject(draft);
  expect(device.storedFiles()).toEqual(namedFiles(format3));
});

test.each([
  ['cut off', (text) => text.slice(0, 100)],
  ['of another shape', () => '{"version":1}'],
  [
    'from a later release',
    (text) => text.replace('"version":3', '"version":4'),
  ],
  [
    'pointing outside the cache',
    (text) => text.replace('"jobs/', '"jobs/../../'),
  ],
])('a record that is %s keeps its files until Clear', async (_, damage) => {
  const { device, record: sound } = await runOn(sources);
  const { record: damaged, id } = await runOn(sources, {}, device);
  const key = `job:${id}`;
  await device.store.setItem(key, damage(await device.store.getItem(key)));

  const jobManager = await openJobManager(device);
  expect(jobManager.seen.jobs).toEqual([sound]);
  expect(device.storedFiles()).toEqual(namedFiles(sound, damaged));
  await jobManager.clear();
  expect(device.storedFiles()).toEqual([]);
  expect(device.store.values.size).toBe(0);
});

test('a record that fails to load once is whole at the next launch', async () => {
  const { device, record } = await runOn(sources);
  const store = {
    ...device.store,
    getItem: () => Promise.reject(new Error('busy')),
  };
  expect((await openJobManager({ ...device, store })).seen.jobs).toEqual([]);
  expect((await openJobManager(device)).seen.jobs).toEqual([record]);
  expect(device.storedFiles()).toEqual(namedFiles(record));
});

test.each(['list', 'remove'])(
  'a sweep whose %s fails does not stop the launch',
  async (call) => {
    const { device, record } = await runOn(sources);
    await device.files.write('jobs/stray/a.jpg', new Uint8Array(1));
    const files = {
      ...device.files,
      [call]: () => Promise.reject(new Error('busy')),
    };
    expect((await openJobManager({ ...device, files })).seen.jobs).toEqual([
      record,
    ]);
  },
);

test('one bad preference does not cost the others', async () => {
  const { store } = testDevice();
  await store.setItem('prefs', '{"adFree":true,"defaultQuality":"high"}');
  expect(await loadPrefs(store)).toEqual({ ...defaultPrefs, adFree: true });
});
