import { useEffect, useState } from 'react';
import { device } from '@/device';
import { reasonOf } from '@/engine/failure';
import type { SourceImage } from '@/engine/model/sourceItem';
import { longestSide } from '@/engine/picture';
import {
  makePreview,
  type PreviewRequest,
} from '@/engine/previews/makePreview';
import { showsAsStored } from '@/engine/previews/showsAsStored';

/** Neither is set while it loads. */
export interface Preview {
  uri?: string;
  error?: string;
}

const open = async (request: PreviewRequest) => {
  const { uri, facts, maxSide } = request;
  const asStored = showsAsStored(request) && longestSide(facts) <= maxSide;
  const path = asStored ? uri : await makePreview(device, request);
  const link = await device.files.link(path);
  const close = async () => {
    link.release();
    if (!asStored) await device.files.remove(path);
  };
  return { uri: link.uri, close };
};

/** A picture as edited, in a file that lasts for as long as it is shown. */
export const usePreview = (
  { uri, facts, transparent, edit }: SourceImage,
  maxSide: number,
): Preview => {
  const [preview, setPreview] = useState<Preview>({});
  // As text, so that an equal request starts no second decode.
  const request = JSON.stringify({ uri, facts, transparent, edit, maxSide });

  useEffect(() => {
    let current = true;
    const opening = open(JSON.parse(request) as PreviewRequest);
    opening.then(
      (opened) => current && setPreview({ uri: opened.uri }),
      (error: unknown) => current && setPreview({ error: reasonOf(error) }),
    );
    return () => {
      current = false;
      setPreview({});
      opening
        .then(({ close }) => close())
        // What stays behind is swept at the next launch.
        .catch(() => null);
    };
  }, [request]);

  return preview;
};
