import { useMemo } from 'react';
import { device } from '@/device';
import { frameFor, frameOf, type Framing } from '@/engine/compress/frame';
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
  // If the search for the subject fails, it can still be framed by hand.
  ...(await framingOf(device, item, frameOf(settings)).catch(() =>
    frameFor(item, frameOf(settings)),
  )),
  item,
  settings,
});

/** The last framing that was worked out, with the picture and settings that it is for. */
export const useFraming = (
  item: SourceImage,
  settings: ChosenSettings,
): Framed | undefined =>
  useLoaded(
    frame,
    useMemo(() => ({ item, settings }), [item, settings]),
  ).value;
