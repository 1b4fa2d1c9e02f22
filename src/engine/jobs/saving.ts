import { isFailure, throwIfCancelled } from '../failure';
import type { OutputFile } from '../model/outputFile';
import { changeOutputs } from '../model/storedJob';
import { avoidTakenNames } from '../names';
import type { NamedFile } from '../ports';
import type { JobContext } from '../processing/context';

export type SavePlace = Exclude<OutputFile['savedTo'], 'none'>;

export interface SaveReport {
  saved: number;
  /** The gallery would not take these, so they went to the share sheet. */
  shared: number;
}

type Saver = (
  context: JobContext,
  outputs: OutputFile[],
) => Promise<SaveReport>;

export const asNamedFile = ({ uri, name, mime }: OutputFile): NamedFile => ({
  path: uri,
  name,
  mime,
});

const saveToFolder: Saver = async ({ device, storedJob, signal }, outputs) => {
  const folder = await device.exporter.chooseFolder();
  if (!folder) return { saved: 0, shared: 0 };
  const names = avoidTakenNames(
    outputs.map(({ name }) => name),
    await folder.takenNames(),
  );
  for (const [index, output] of outputs.entries()) {
    throwIfCancelled(signal);
    await folder.add({
      ...asNamedFile(output),
      name: names[index] ?? output.name,
    });
    await changeOutputs(storedJob, [output.id], { savedTo: 'files' });
  }
  return { saved: outputs.length, shared: 0 };
};

const saveToGallery: Saver = async ({ device, storedJob, signal }, outputs) => {
  const { exporter } = device;
  const gallery = (await exporter.gallery?.requestAccess())
    ? exporter.gallery
    : null;
  const takes = async (file: NamedFile): Promise<boolean> => {
    try {
      await gallery?.add(file);
      return gallery !== null;
    } catch (error) {
      if (isFailure(error, 'diskFull', 'missing')) throw error;
      return false;
    }
  };

  const refused: NamedFile[] = [];
  for (const output of outputs) {
    throwIfCancelled(signal);
    const file = asNamedFile(output);
    if (await takes(file)) {
      await changeOutputs(storedJob, [output.id], { savedTo: 'gallery' });
    } else {
      refused.push(file);
    }
  }
  throwIfCancelled(signal);
  if (refused.length > 0) await exporter.share(refused);
  return { saved: outputs.length - refused.length, shared: refused.length };
};

export const savers: Record<SavePlace, Saver> = {
  gallery: saveToGallery,
  files: saveToFolder,
};
