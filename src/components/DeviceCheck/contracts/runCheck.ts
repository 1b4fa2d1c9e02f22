import pTimeout from 'p-timeout';
import { reasonOf } from '@/engine/failure';
import { inspectImage } from '@/engine/metadata';
import type { Device, Raster } from '@/engine/ports';
import type { Check, Outcome, Workbench } from './contract';

const patienceMs = 60_000;

export const runCheck = async (
  device: Device,
  check: Check,
): Promise<Outcome> => {
  if (check.appliesTo?.(device) === false) return { status: 'skipped' };
  const folder = `deviceCheck-${device.newId()}`;
  const made = [folder];
  const rasters: Raster[] = [];
  const bench: Workbench = {
    ...device,
    at: (name) => `${folder}/${name}`,
    removeAfterwards: (path) => made.push(path),
    async hold(making) {
      const raster = await making;
      rasters.push(raster);
      return raster;
    },
    async decoded(bytes, atLeast) {
      const path = bench.at('picture');
      const facts = inspectImage(bytes);
      await device.files.write(path, bytes);
      const request = { facts, atLeast: atLeast ?? facts, wideGamut: true };
      return bench.hold(device.codec.decode(path, request));
    },
  };
  try {
    const figures = await pTimeout(check.run(bench), {
      milliseconds: check.instruction ? Infinity : patienceMs,
      message: 'The device never answered.',
    }).finally(() => {
      rasters.forEach((raster) => raster.release());
      return Promise.all(made.map(device.files.remove));
    });
    return { status: 'passed', figures: figures ?? [] };
  } catch (error) {
    return { status: 'failed', reason: reasonOf(error) };
  }
};
