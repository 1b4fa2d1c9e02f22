import { useEffect, useState } from 'react';
import { device } from '@/device';
import { reasonOf } from '@/engine/failure';
import type { SourceImage } from '@/engine/model/sourceItem';
import {
  makePreview,
  type PreviewRequest,
} from '@/engine/previews/makePreview';

/** Neither is set while it loads. */
export interface Preview {
  uri?: string;
  error?: string;
}

const open = async (request: PreviewRequest) => {
  const path = await makePreview(device, request);
  return { path, link: await device.files.link(path) };
};

/** A picture as edited, in a file that lasts for as long as it is shown. */
export const usePreview = (
  { uri, facts, transparent, edit }: SourceImage,
  maxSide: number,
  paper: PreviewRequest['paper'] = 'original',
): Preview => {
  const [preview, setPreview] = useState<Preview>({});
  // As text, so that an equal request starts no second decode.
  const request = JSON.stringify({
    uri,
    facts,
    transparent,
    edit,
    maxSide,
    paper,
  });

  useEffect(() => {
    let current = true;
    const opening = open(JSON.parse(request) as PreviewRequest);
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
  }, [request]);

  return preview;
};
