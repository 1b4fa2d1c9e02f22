import { shownSize } from '../compress/frame';
import type { CompressRequest } from '../compress/plan';
import type { OutputNote } from '../model/outputFile';
import { sameSize } from '../picture';
import type { Device } from '../ports';
import { keptOriginal } from './keptOriginal';
import { reencode } from './reencode';
import type { Encoded, RenderTask } from './task';

const lossesOf = (
  { item, plan }: CompressRequest,
  { format }: Encoded,
): OutputNote[] => {
  const opaque =
    format === 'jpeg' ||
    plan.paper !== 'original' ||
    !sameSize(shownSize(plan, plan.size), plan.size);
  const losses: [OutputNote, boolean][] = [
    ['firstFrame', item.facts.animated],
    ['whiteBackground', item.transparent && opaque],
    ['fromHeic', item.facts.format === 'heic'],
  ];
  return losses.filter(([, applies]) => applies).map(([note]) => note);
};

/** The source's own coded pixels where they serve, and otherwise new ones. */
export const choosePixels = async (
  device: Device,
  task: RenderTask,
): Promise<Encoded & { original: boolean }> => {
  const { item, plan, limit } = task;
  let kept: Promise<Encoded | null> | undefined;
  const originalUnder = async (bytes: number): Promise<Encoded | null> => {
    if (plan.original === 'never' || item.pictureBytes > bytes) return null;
    const original = await (kept ??= keptOriginal(device, task));
    return original && original.bytes.length <= bytes ? original : null;
  };

  const fitting = plan.original === 'ifFits' ? (limit?.max ?? 0) : 0;
  const untried = await originalUnder(
    plan.original === 'always' ? Infinity : fitting,
  );
  if (untried) return { ...untried, original: true };
  const encoded = await reencode(device, task);
  const smaller = await originalUnder(encoded.bytes.length);
  if (smaller) return { ...smaller, original: true };
  const notes = [...encoded.notes, ...lossesOf(task, encoded)];
  return { ...encoded, notes, original: false };
};
