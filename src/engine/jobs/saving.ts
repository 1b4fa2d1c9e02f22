import { isFailure } from '../failure';
import { avoidTakenNames } from '../names';
import type { NamedFile, Exporter } from '../ports';
import { changeOutput } from '../model/storedJob';
import type { StoredJob } from '../model/storedJob';
import type { OutputFile } from '../model/outputFile';

export interface SaveReport {
  saved: number;
  /** The gallery would not take these, so they went to the share sheet. */
  shared: number;
}

export const asNamedFile = ({ uri, name, mime }: OutputFile): NamedFile => ({
  path: uri,
  name,
  mime,
});

export const saveToFolder = async (
  exporter: Exporter,
  storedJob: StoredJob,
  outputs: OutputFile[],
): Promise<SaveReport> => {
  const folder = await exporter.chooseFolder();
  if (!folder) return { saved: 0, shared: 0 };
  const names = avoidTakenNames(
    outputs.map(({ name }) => name),
    await folder.takenNames(),
  );
  for (const [index, output] of outputs.entries()) {
    await folder.add({
      ...asNamedFile(output),
      name: names[index] ?? output.name,
    });
    await changeOutput(storedJob, output.id, { savedTo: 'files' });
  }
  return { saved: outputs.length, shared: 0 };
};

export const saveToGallery = async (
  exporter: Exporter,
  storedJob: StoredJob,
  outputs: OutputFile[],
): Promise<SaveReport> => {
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
    const file = asNamedFile(output);
    if (await takes(file)) {
      await changeOutput(storedJob, output.id, { savedTo: 'gallery' });
    } else {
      refused.push(file);
    }
  }
  if (refused.length > 0) await exporter.share(refused);
  return { saved: outputs.length - refused.length, shared: refused.length };
};
