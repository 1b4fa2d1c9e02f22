import { useMemo } from 'react';
import { device } from '@/device';
import type { Framing } from '@/engine/compress/frame';
import { framingOf } from '@/engine/compress/framingOf';
import type { ChosenSettings } from '@/engine/model/settings';
import type { SourceImage } from '@/engine/model/sourceItem';
import { useLoaded } from '@/hooks/useLoaded';

interface Request {
  item: SourceImage;
  settings: ChosenSettings;
}

export type Framed = Request & Framing;

const frame = async ({ item, settings }: Request): Promise<Framed> => ({
  ...(await framingOf(device, item, settings)),
  item,
  settings,
});

/** The last framing that was worked out, with the picture and settings that it is for. */
export const useFraming = (
  item: SourceImage,
  settings: ChosenSettings,
): { value?: Framed; failed?: boolean } =>
  useLoaded(
    frame,
    useMemo(() => ({ item, settings }), [item, settings]),
  );
