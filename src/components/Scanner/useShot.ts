import { useEffect, useRef, useState } from 'react';
import { addScan } from '@/atoms/draft';
import { device } from '@/device';
import { reasonOf } from '@/engine/failure';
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
  keeping: boolean;
  /** Why the last Keep failed. */
  refusal: string | null;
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

const close = async (taking: Promise<Shot>) => {
  const shot = await taking.catch(() => null);
  await shot?.close();
};

/** Owns the picture from the shutter until it is stored, retaken or left. */
export const useShot = (): ShotState => {
  const [page, setPage] = useState<CapturedPage | null>(null);
  const [capturing, setCapturing] = useState(false);
  const [keeping, setKeeping] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  // Settles only when nothing reads the shot's file any more.
  const held = useRef<Promise<Shot> | null>(null);

  const letGo = () => {
    if (held.current) attempt(close(held.current));
    held.current = null;
    setPage(null);
    setRefusal(null);
  };

  useEffect(
    () => () => {
      if (held.current) attempt(close(held.current));
      held.current = null;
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

  const keep = (corners: Corners, rotation: Rotation) => {
    const taking = held.current;
    if (!taking || keeping) return;
    setKeeping(true);
    setRefusal(null);
    held.current = taking
      .then(({ file }) => addScan(file, corners, rotation))
      .then(letGo, (error: unknown) => setRefusal(reasonOf(error)))
      .then(() => {
        setKeeping(false);
        return taking;
      });
  };

  return { page, capturing, keeping, refusal, capture, retake: letGo, keep };
};
