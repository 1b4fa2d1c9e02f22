import { Camera as Permissions, CameraView } from 'expo-camera';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import type {
  Camera,
  CameraAccess,
  Shot,
  ViewfinderProps,
} from '@/engine/scan/camera';
import { onDisk } from './onDisk';
import { pickedFile } from './pickedFile';
import { moderatePictureSize } from './pictureSize';
import { rasterOf, renderRef } from './rasters';

// iOS refuses a picture while it takes another, and Android may never answer.
const shutter = pLimit(1);
const inTurn = <T,>(take: () => Promise<T>) =>
  shutter(() =>
    pTimeout(take(), {
      milliseconds: 10_000,
      message: 'The camera did not answer. Try again.',
    }),
  );

const peek = async (view: CameraView) => {
  const picture = await inTurn(() =>
    view.takePictureAsync({
      pictureRef: true,
      shutterSound: false,
      quality: 0.5,
    }),
  );
  try {
    return rasterOf(await renderRef(picture), false);
  } finally {
    picture.release();
  }
};

const capture = async (view: CameraView): Promise<Shot> => {
  const { uri } = await onDisk(() =>
    inTurn(() => view.takePictureAsync({ quality: 0.92 })),
  );
  // A page that could not be stored is kept again from the same shot.
  const file = pickedFile(uri, null, 'copy');
  try {
    const raster = rasterOf(await renderRef(uri), false);
    return { file, uri, raster, close: () => file.discard() };
  } catch (error) {
    await file.discard();
    throw error;
  }
};

const cameraOf = (view: CameraView): Camera => ({
  shape: { width: 3, height: 4 },
  peek: () => peek(view),
  capture: () => capture(view),
});

// Setting it restarts the camera, so later viewfinders begin with it.
let knownSize: string | undefined;

const learnSize = async (view: CameraView): Promise<string | undefined> =>
  (knownSize ??= await moderatePictureSize(view));

export const Viewfinder = ({
  onReady,
  onProblem,
}: ViewfinderProps): ReactNode => {
  const view = useRef<CameraView>(null);
  const [allowed, setAllowed] = useState(false);
  const [pictureSize, setPictureSize] = useState(knownSize);

  const start = (): void => {
    if (!view.current) return;
    onReady(cameraOf(view.current));
    learnSize(view.current).then(setPictureSize, () => {});
  };

  useEffect(() => {
    Permissions.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : onProblem('denied')),
      () => onProblem('failed'),
    );
  }, [onProblem]);

  return (
    allowed && (
      <CameraView
        ref={view}
        style={StyleSheet.absoluteFill}
        ratio="4:3"
        pictureSize={pictureSize}
        animateShutter={false}
        onCameraReady={start}
        onMountError={() => onProblem('failed')}
      />
    )
  );
};

export const cameraAccess: CameraAccess = {
  openSettings: () => Linking.openSettings().then(() => null),
  whenAllowed(listener) {
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void Permissions.getCameraPermissionsAsync().then(
        ({ granted }) => granted && listener(),
      );
    });
    return () => watch.remove();
  },
};
