import { useEffect, useRef, useState } from 'react';
import { addScan } from '@/atoms/draft';
import { device } from '@/device';
import type { Corners, Rotation, Size } from '@/engine/picture';
import type { Camera, Shot } from '@/engine/scan/camera';
import { attempt } from '@/helpers/toasts';

export interface CapturedPage extends Size {
  uri: string;
  /** Null where no page was found. */
  corners: Corners | null;
}

interface ShotState {
  page: CapturedPage | null;
  capturing: boolean;
  capture(camera: Camera): void;
  retake(): void;
  keep(corners: Corners, rotation: Rotation): void;
}

const examine = async ({ uri, raster }: Shot): Promise<CapturedPage> => {
  const { width, height } = raster;
  // The corners can still be set by hand if the search fails.
  const corners = await device.vision.detectPage(raster).catch(() => null);
  raster.release();
  return { uri, width, height, corners };
};

const finish = async (
  taking: Promise<Shot>,
  before?: (shot: Shot) => Promise<void>,
) => {
  const shot = await taking.catch(() => null);
  if (!shot) return;
  await Promise.resolve(before?.(shot)).finally(() => shot.close());
};

/** Owns the picture between the shutter and Keep, Retake or leaving. */
export const useShot = (): ShotState => {
  const [page, setPage] = useState<CapturedPage | null>(null);
  const [capturing, setCapturing] = useState(false);
  const held = useRef<Promise<Shot> | null>(null);

  const letGo = (before?: (shot: Shot) => Promise<void>) => {
    const taking = held.current;
    held.current = null;
    setPage(null);
    if (taking) attempt(finish(taking, before));
  };

  useEffect(
    () => () => {
      if (held.current) attempt(finish(held.current));
    },
    [],
  );

  const capture = (camera: Camera) => {
    if (held.current) return;
    held.current = camera.capture();
    setCapturing(true);
    attempt(
      held.current
        .then(examine)
        .then(setPage, (error: unknown) => {
          held.current = null;
          throw error;
        })
        .finally(() => setCapturing(false)),
    );
  };

  return {
    page,
    capturing,
    capture,
    retake: () => letGo(),
    keep: (corners, rotation) =>
      letGo(({ file }) => addScan(file, corners, rotation)),
  };
};
