import { useEffect, useState } from 'react';
import { device } from '@/device';
import { reasonOf } from '@/engine/failure';
import { makePreview, type PreviewSource } from '@/engine/previews/makePreview';

/** Neither is set while it loads. */
export interface Preview {
  uri?: string;
  error?: string;
}

const open = async (source: PreviewSource, maxSide: number) => {
  const path = await makePreview(device, source, maxSide);
  return { path, link: await device.files.link(path) };
};

/** A picture as edited, in a file that lasts for as long as it is shown. */
export const usePreview = (
  { uri, facts, transparent, corners, crop, rotation }: PreviewSource,
  maxSide: number,
): Preview => {
  const [preview, setPreview] = useState<Preview>({});

  useEffect(() => {
    let current = true;
    const source = { uri, facts, transparent, corners, crop, rotation };
    const opening = open(source, maxSide);
    opening.then(
      ({ link }) => current && setPreview({ uri: link.uri }),
      (error: unknown) => current && setPreview({ error: reasonOf(error) }),
    );
    return () => {
      current = false;
      setPreview({});
      opening
        .then(({ path, link }) => {
          link.release();
          return device.files.remove(path);
        })
        // What stays behind is swept at the next launch.
        .catch(() => null);
    };
  }, [uri, facts, transparent, corners, crop, rotation, maxSide]);

  return preview;
};
