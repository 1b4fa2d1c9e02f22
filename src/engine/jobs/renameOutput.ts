import { changeOutputs } from '../model/storedJob';
import type { StoredJob } from '../model/storedJob';
import { avoidTakenNames, safeFileName } from '../names';

/** What was typed becomes a safe name, with the file's own extension, that no other result has. A blank changes nothing. */
export const renameOutput = async (
  storedJob: StoredJob,
  outputId: string,
  typed: string,
): Promise<void> => {
  const { images, bundle } = storedJob.record;
  const output = [...images, bundle].find((one) => one?.id === outputId);
  if (!output) return;
  const extension = output.uri.slice(output.uri.lastIndexOf('.') + 1);
  const wanted = safeFileName(typed, extension);
  if (!wanted) return;
  const others = images.filter((image) => image !== output);
  const [name = wanted] = avoidTakenNames(
    [wanted],
    others.map((image) => image.name),
  );
  await changeOutputs(storedJob, [outputId], {
    name,
    renamed: name !== wanted,
  });
};
