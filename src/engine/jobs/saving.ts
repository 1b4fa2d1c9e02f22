import { isFailure, throwIfCancelled } from '../failure';
import type { OutputFile } from '../model/outputFile';
import { changeOutputs } from '../model/storedJob';
import { avoidTakenNames } from '../names';
import type { NamedFile } from '../ports';
import type { JobContext } from '../processing/context';

export type SavePlace = 'gallery' | 'files';

export interface SaveReport {
  saved: number;
  /** The place would not take these, so they went to the share sheet. */
  shared: number;
}

/** Resolves with the outputs that the place does not take, or null if it was dismissed. */
type Saver = (
  context: JobContext,
  outputs: OutputFile[],
) => Promise<OutputFile[] | null>;

export const isSavedIn = ({ savedTo }: OutputFile, place: SavePlace): boolean =>
  savedTo === place || savedTo === 'both';

const noteSaved = (
  { storedJob }: JobContext,
  { id, savedTo }: OutputFile,
  place: SavePlace,
): Promise<void> =>
  changeOutputs(storedJob, [id], {
    savedTo: savedTo === 'none' || savedTo === place ? place : 'both',
  });

export const asNamedFile = ({ uri, name, mime }: OutputFile): NamedFile => ({
  path: uri,
  name,
  mime,
});

const saveToFolder: Saver = async (context, outputs) => {
  const { exporter } = context.device;
  if (exporter.savesOneAtMost && outputs.length > 1) return outputs;
  const folder = await exporter.chooseFolder();
  if (!folder) return null;
  const names = avoidTakenNames(
    outputs.map(({ name }) => name),
    await folder.takenNames(),
  );
  for (const [index, output] of outputs.entries()) {
    throwIfCancelled(context.signal);
    await folder.add({
      ...asNamedFile(output),
      name: names[index] ?? output.name,
    });
    await noteSaved(context, output, 'files');
  }
  return [];
};

const saveToGallery: Saver = async (context, outputs) => {
  const { gallery } = context.device.exporter;
  if (!gallery || !(await gallery.requestAccess())) return outputs;
  const refused: OutputFile[] = [];
  for (const output of outputs) {
    throwIfCancelled(context.signal);
    const isAdded = await gallery.add(asNamedFile(output)).then(
      () => true,
      (error: unknown) => {
        if (isFailure(error, 'diskFull', 'missing')) throw error;
        return false;
      },
    );
    if (isAdded) await noteSaved(context, output, 'gallery');
    else refused.push(output);
  }
  return refused;
};

export const savers: Record<SavePlace, Saver> = {
  gallery: saveToGallery,
  files: saveToFolder,
};
