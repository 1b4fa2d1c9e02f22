import type { NamedFile } from '@/engine/ports';
import { contract, type Workbench } from './contract';
import { ensure, ensureBytes } from './ensure';
import { samplePdf } from './pdfRenderer';
import { quadrantsJpeg } from './pictures';

const storedPicture = async ({
  files,
  at,
  newId,
}: Workbench): Promise<NamedFile> => {
  const id = newId();
  await files.write(at(id), quadrantsJpeg());
  const name = `写真 [#1] 100% ${id.slice(0, 4)}.jpg`;
  return { path: at(id), name, mime: 'image/jpeg' };
};

const sharing = (count: number) => async (bench: Workbench) => {
  const pictures = await Promise.all(
    Array.from({ length: count }, () => storedPicture(bench)),
  );
  await bench.exporter.share(pictures);
  for (const { path } of pictures) {
    ensureBytes(await bench.files.read(path), quadrantsJpeg());
  }
};

export const exporterContract = contract('Saving and sharing', [
  {
    title: 'The gallery takes a picture',
    instruction: 'Allow saving. A picture in four colours joins your gallery.',
    appliesTo: ({ exporter }) => exporter.gallery !== null,
    async run(bench) {
      const { gallery } = bench.exporter;
      ensure(gallery && (await gallery.requestAccess()), 'Access was refused.');
      await gallery.add(await storedPicture(bench));
    },
  },
  {
    title: 'A folder takes a picture under its name',
    instruction: 'Choose a folder. A picture in four colours is saved there.',
    async run(bench) {
      const folder = await bench.exporter.chooseFolder();
      ensure(folder, 'No folder was chosen.');
      const picture = await storedPicture(bench);
      await folder.add(picture);
      const names = await folder.takenNames();
      // A browser cannot list its downloads.
      ensure(
        names.length === 0 || names.includes(picture.name),
        `The folder does not list ${picture.name}.`,
      );
    },
  },
  {
    title: 'One file is shared',
    instruction: 'The share sheet offers one picture. Close it.',
    run: sharing(1),
  },
  {
    title: 'Several files are shared',
    instruction: 'The share sheet offers two pictures. Close it.',
    run: sharing(2),
  },
  {
    title: 'A PDF opens',
    instruction: 'A PDF of one page is shown or offered. Close it.',
    async run(bench) {
      await bench.exporter.open({
        path: await samplePdf(bench, 1),
        name: 'Check.pdf',
        mime: 'application/pdf',
      });
    },
  },
]);
