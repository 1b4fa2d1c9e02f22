import { bufferOf } from '@/engine/metadata/bytes';
import { orderedImages } from '@/engine/model/lookups';
import type { OutputFile } from '@/engine/model/outputFile';
import { builtInPresets } from '@/engine/model/presets';
import type { ChangedFields } from '@/engine/model/settingsFields';
import { noEdit, type PictureEdit } from '@/engine/model/edit';
import type { Raster } from '@/engine/ports';
import { contract, type Check, type Workbench } from './contract';
import { ensure, ensureEqual, ensureSize } from './ensure';
import { quadrantsOf } from './looking';
import {
  asStored,
  grainyQuadrantsPng,
  quadrantsJpeg,
  sample,
  upright,
} from './pictures';
import { asPicked, select } from './select';

const opened = async (bench: Workbench, { uri }: OutputFile): Promise<Raster> =>
  bench.decoded(await bench.files.read(uri));

/** The one file that a job on this picture makes. */
const resultOf = async (
  bench: Workbench,
  picture: Uint8Array,
  fields: ChangedFields,
): Promise<OutputFile> => {
  const process = await select(bench, [await asPicked(bench, picture)]);
  const { bundle, images } = await process(fields);
  const result = bundle ?? images[0];
  ensure(result, 'The job made nothing.');
  return result;
};

const presetFields = (id: string): ChangedFields => {
  const preset = builtInPresets.find((each) => each.id === id);
  ensure(preset, `There is no preset ${id}.`);
  return preset.fields;
};

/** `shows` says which of the upright quadrants ends up in each of the result's. */
const editCheck = (
  title: string,
  edit: PictureEdit,
  shows: number[],
): Check => ({
  title: `${title}, in all eight orientations`,
  async run(bench) {
    const picked = upright.map(async ([orientation]) => ({
      ...(await asPicked(bench, quadrantsJpeg(orientation))),
      edit,
    }));
    const process = await select(bench, await Promise.all(picked));
    const found = [];
    for (const image of orderedImages(await process({}))) {
      found.push(await quadrantsOf(bench, await opened(bench, image)));
    }
    ensureEqual(
      found,
      upright.map(([, all]) => shows.map((at) => all.split(' ')[at]).join(' ')),
    );
  },
});

const presetCheck = (
  id: string,
  picture: () => Uint8Array,
  wanted: { width: number; height: number; minKB: number; maxKB: number },
): Check => ({
  title: `The ${id} preset gives ${wanted.width}×${wanted.height} in ${wanted.minKB} to ${wanted.maxKB} KB`,
  async run(bench) {
    const result = await resultOf(bench, picture(), presetFields(id));
    const { length } = await bench.files.read(result.uri);
    ensureSize(await opened(bench, result), wanted);
    ensure(
      length >= wanted.minKB * 1024 && length <= wanted.maxKB * 1000,
      `It has ${length} bytes.`,
    );
  },
});

export const jobsContract = contract('Whole jobs', [
  editCheck(
    'The top half is cropped',
    { ...noEdit, crop: { x: 0, y: 0, width: 1, height: 0.5 } },
    [0, 1, 0, 1],
  ),
  editCheck(
    'The right half is cropped and turned',
    {
      ...noEdit,
      crop: { x: 0.5, y: 0, width: 0.5, height: 1 },
      rotation: 90,
    },
    [3, 1, 3, 1],
  ),
  presetCheck('formPhoto', quadrantsJpeg, {
    width: 200,
    height: 230,
    minKB: 20,
    maxKB: 50,
  }),
  presetCheck('signature', () => sample('invoicePng'), {
    width: 140,
    height: 60,
    minKB: 10,
    maxKB: 20,
  }),
  {
    title: 'A black and white PDF holds a bit a pixel',
    async run(bench) {
      const { uri } = await resultOf(bench, sample('invoicePng'), {
        output: 'pdf',
        paper: 'bw',
      });
      const pdf = bufferOf(await bench.files.read(uri)).toString('latin1');
      const depths = new Set(pdf.match(/BitsPerComponent \d+/g));
      ensureEqual([...depths], ['BitsPerComponent 1']);
    },
  },
  {
    title: 'A PNG loses colours before it loses pixels',
    async run(bench) {
      const result = await resultOf(bench, grainyQuadrantsPng(), {
        mode: 'target',
        targetKB: '20',
        format: 'keep',
      });
      const raster = await opened(bench, result);
      ensureEqual([result.notes, result.targetMet], [['fewColours'], true]);
      ensureSize(raster, { width: 240, height: 180 });
      ensureEqual(await quadrantsOf(bench, raster), asStored);
    },
  },
]);
