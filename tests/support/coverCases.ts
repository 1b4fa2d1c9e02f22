import * as fc from 'fast-check';
import { orderedImages } from '@/engine/model/lookups';
import { sourceFor } from './coveredSource';
import { openJobManager, processDraft } from './jobs';

const share = (min: number, max: number) =>
  fc.integer({ min, max }).map((percent) => percent / 100);

const part = (start: number, least: number, most: number) =>
  fc.record({
    x: share(0, start),
    y: share(0, start),
    width: share(least, most),
    height: share(least, most),
  });

const near = (x: number, y: number) =>
  fc.record({ x: share(x, x + 15), y: share(y, y + 15) });

const maybe = (value) => fc.option(value, { freq: 2 });

/** A source, its edit and a job. The orientation is the caller's to choose. */
export const coverCase = fc.record({
  format: fc.constantFrom('png', 'webp'),
  clear: fc.constantFrom('nowhere', 'under the boxes', 'all over'),
  edit: fc.record({
    covers: fc.array(part(60, 3, 40), { minLength: 1, maxLength: 3 }),
    corners: maybe(
      fc.tuple(near(0, 0), near(85, 0), near(85, 85), near(0, 85)),
    ),
    crop: maybe(part(30, 40, 70)),
    rotation: fc.constantFrom(0, 90, 180, 270),
  }),
  settings: fc
    .tuple(
      fc.record({
        format: fc.constantFrom('keep', 'jpeg', 'png', 'webp'),
        output: fc.constantFrom('files', 'zip', 'pdf'),
      }),
      fc.constantFrom(
        { action: 'clean', keepPixels: true },
        { quality: 10 },
        { targetKB: 5 },
        { targetKB: 60 },
        { resize: 'longest', longestPx: 100 },
        { resize: 'exact', width: 90, height: 120, fit: 'crop' },
        { resize: 'exact', width: 700, height: 300, fit: 'pad' },
        { resize: 'exact', width: 100, height: 400, fit: 'stretch' },
        { paper: 'white' },
        { paper: 'bw' },
      ),
    )
    .map(([output, rest]) => ({ ...output, ...rest })),
});

/** Runs the case's job on a device, and gives all that it stored for people to see. */
const madeFrom = async (device, bytes, { edit, settings }) => {
  const jobs = await openJobManager(device);
  await jobs.draft.open(settings.action ?? 'compress');
  await jobs.draft.add([
    {
      name: 'letter',
      bytes: bytes.length,
      read: async () => new Uint8Array(bytes),
      discard() {},
      edit,
    },
  ]);
  const id = await processDraft(jobs, settings);
  await jobs.settled();
  const record = jobs.recordOf(id);
  const read = async (uri) => Buffer.from(await device.files.read(uri));
  const [item] = record.items;
  const [image] = orderedImages(record);
  const made = {
    error: item.error ?? record.job.error,
    thumbnail: await read(item.thumbnail),
    image: image && (await read(image.uri)),
    bundle: record.bundle && (await read(record.bundle.uri)),
  };
  await jobs.clear();
  return made;
};

/** The names of whatever differs between the results of two sources that differ only under the boxes. */
export const leaksOf = async (device, drawn) => {
  const plain = await madeFrom(device, await sourceFor(drawn, false), drawn);
  const noisy = await madeFrom(device, await sourceFor(drawn, true), drawn);
  if (plain.error || noisy.error) throw new Error(plain.error ?? noisy.error);
  return ['thumbnail', 'image', 'bundle'].filter(
    (name) => plain[name] && !plain[name].equals(noisy[name]),
  );
};
