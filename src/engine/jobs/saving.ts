import { isFailure } from '../failure';
import { avoidTakenNames } from '../names';
import type { NamedFile, Outlet } from '../ports';
import { changeOutput } from './ledger';
import type { Ledger } from './ledger';
import type { OutputFile } from './record';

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
  outlet: Outlet,
  ledger: Ledger,
  outputs: OutputFile[],
): Promise<SaveReport> => {
  const folder = await outlet.chooseFolder();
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
    await changeOutput(ledger, output.id, { savedTo: 'files' });
  }
  return { saved: outputs.length, shared: 0 };
};

export const saveToGallery = async (
  outlet: Outlet,
  ledger: Ledger,
  outputs: OutputFile[],
): Promise<SaveReport> => {
  const gallery = (await outlet.gallery?.requestAccess())
    ? outlet.gallery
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
      await changeOutput(ledger, output.id, { savedTo: 'gallery' });
    } else {
      refused.push(file);
    }
  }
  if (refused.length > 0) await outlet.share(refused);
  return { saved: outputs.length - refused.length, shared: refused.length };
};
