import { device } from '@/device';
import { describeMetadata } from '@/engine/metadata';
import type { Finding } from '@/engine/metadata';
import type { SourceImage } from '@/engine/model/sourceItem';
import { useLoaded } from '@/hooks/useLoaded';

const findingsAt = async (
  path: string,
): Promise<{ path: string; found: Finding[] }> => ({
  path,
  found: await describeMetadata(await device.files.read(path)),
});

/** What this source holds; `found` is missing while it is read. */
export const useFindings = ({
  uri,
  gone,
}: SourceImage): { found?: Finding[]; failed?: boolean } => {
  const { value, failed } = useLoaded(findingsAt, uri);
  return {
    found: value?.path === uri ? value.found : undefined,
    failed: gone || failed,
  };
};
