import type { Incoming } from '@/engine/intake/importPhoto';
import { pixelCount } from '@/engine/picture';
import { formatBytes } from '@/engine/units';
import { contract, type Workbench } from './contract';
import { ensure } from './ensure';
import { texturedPng } from './pictures';
import { asPicked, select } from './select';
import { Stopwatch } from './stopwatch';

/** A 12 MP JPEG of a camera's weight. */
const cameraPhoto = async (bench: Workbench): Promise<Uint8Array> => {
  const { codec, decoded, hold } = bench;
  const size = { width: 4032, height: 3024 };
  const large = await hold(codec.resize(await decoded(texturedPng()), size));
  return codec.encode(large, 'jpeg', 96).finally(() => large.release());
};

const timeCoreJob = async (
  bench: Workbench,
  picked: Incoming[],
  targetKB: number,
): Promise<string[]> => {
  const watch = new Stopwatch(bench);
  const pick = await watch.time(() => select(watch.bench, picked));
  const job = await watch.time(() =>
    pick.result({ mode: 'target', targetKB: String(targetKB) }),
  );
  const { items, images } = job.result;
  ensure(
    images.every(({ bytes }) => bytes <= targetKB * 1000),
    `A result is over ${targetKB} KB.`,
  );
  const mean = (values: number[]): number =>
    values.reduce((sum, value) => sum + value) / values.length;
  const weight = (files: { bytes: number }[]): string =>
    formatBytes(Math.round(mean(files.map(({ bytes }) => bytes))));
  const pixels = mean(
    items.map(({ facts }) => (facts ? pixelCount(facts) : 0)),
  );
  const each = Math.round((pick.span + job.span) / items.length);
  return [
    `${items.length} × ${(pixels / 1e6).toFixed(1)} MP, ${weight(items)} to ${weight(images)}: ${each} ms a photo`,
    `Import: ${pick.figures}`,
    `Process: ${job.figures}`,
  ];
};

const timeCopies = async (
  bench: Workbench,
  count: number,
  targetKB: number,
) => {
  const photo = await cameraPhoto(bench);
  const copies = Array.from({ length: count }, () => asPicked(bench, photo));
  return timeCoreJob(bench, await Promise.all(copies), targetKB);
};

export const speedContract = contract('Speed', [
  { title: 'One photo to 100 KB', run: (bench) => timeCopies(bench, 1, 100) },
  { title: 'One photo to 500 KB', run: (bench) => timeCopies(bench, 1, 500) },
  { title: 'Six photos to 100 KB', run: (bench) => timeCopies(bench, 6, 100) },
  {
    title: 'Your own photos to 100 KB',
    instruction: 'Pick up to ten photos from the camera.',
    async run(bench) {
      const picked = await bench.picker.pick(10);
      ensure(picked.length > 0, 'Nothing was picked.');
      return timeCoreJob(bench, picked, 100);
    },
  },
]);
