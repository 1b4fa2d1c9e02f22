import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { device } from '@/device';
import type { Corners, Size } from '@/engine/picture';
import type { Camera } from '@/engine/scan/camera';

// A phone takes a whole still for each look, which heats it and holds up the shutter.
const restMs = Platform.OS === 'web' ? 150 : 700;

const isWide = ({ width, height }: Size) => width > height;

const look = async (camera: Camera) => {
  if (AppState.currentState === 'background') return null;
  const frame = await camera.peek();
  try {
    // A phone held sideways turns its pictures but not its preview.
    return isWide(frame) === isWide(camera.shape)
      ? await device.vision.detectPage(frame)
      : null;
  } finally {
    frame.release();
  }
};

/** The page in the preview, looked for again and again while there is a camera. */
export const useLiveCorners = (camera: Camera | null): Corners | null => {
  const [corners, setCorners] = useState<Corners | null>(null);

  useEffect(() => {
    if (!camera) return;
    let watching = true;
    const watch = async () => {
      if (!watching) return;
      const found = await look(camera).catch(() => null);
      setCorners((shown) => (watching ? found : shown));
      setTimeout(() => void watch(), restMs);
    };
    void watch();
    return () => {
      watching = false;
      setCorners(null);
    };
  }, [camera]);

  return corners;
};
