import { imageOf, isReadable } from '../model/lookups';
import type { OutputFile } from '../model/outputFile';
import { extensionOf } from '../model/paths';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import { avoidTakenNames, nameOutputs } from '../names';
import type { ImageFormat } from '../picture';
import { recipeFor } from '../recipe/recipeFor';

type ImageName = Pick<OutputFile, 'name' | 'renamed'>;

/** By item id. Settled before any work, so they do not depend on which ends first. */
export type PlannedNames = Map<string, ImageName>;

export const plannedNames = ({
  job,
  items,
  settings,
}: JobRecord): PlannedNames => {
  const readable = items.filter(isReadable);
  const names = nameOutputs(
    readable.map((item) => ({
      name: item.name ?? (item.kind === 'scan' ? 'scan' : null),
      extension: extensionOf(recipeFor(item, job.action, settings).format),
      position: item.order + 1,
      takenAt: item.takenAt,
    })),
    { pattern: job.namePattern, privacy: settings.privacy },
  );
  return new Map(
    readable.map(({ id }, index) => [id, names[index] as ImageName]),
  );
};

/** The names that the items have or will have: a result's own, which the user may have typed. */
export const currentNames = (
  { images }: JobRecord,
  planned: PlannedNames,
): PlannedNames =>
  new Map([
    ...planned,
    ...images.map((image) => [image.sourceId ?? '', image] as const),
  ]);

/** The item's name with the extension of what it became, unlike every other. */
export const nameFor = (
  record: JobRecord,
  planned: PlannedNames,
  item: SourceImage,
  format: ImageFormat,
): ImageName => {
  const names = currentNames(record, planned);
  const own = names.get(item.id) as ImageName;
  const wanted = own.name.replace(/[^.]*$/, extensionOf(format));
  // A name that a result already has is safe from the plans of unfinished items.
  if (imageOf(record, item)?.name === wanted) {
    return { name: wanted, renamed: own.renamed };
  }
  names.delete(item.id);
  const taken = [...names.values()].map(({ name }) => name);
  const [name = wanted] = avoidTakenNames([wanted], taken);
  return { name, renamed: own.renamed || name !== wanted };
};
