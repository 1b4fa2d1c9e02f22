// expo-camera's browser half films at 640 × 480 and mirrors, too poor for print.
import { useEffect, useRef, type ReactNode } from 'react';
import { boundSize, type Size } from '@/engine/picture';
import type {
  Camera,
  CameraAccess,
  ViewfinderProps,
} from '@/engine/scan/camera';
import { detectionSide } from '@/engine/vision';
import { penFor } from './web/canvas';
import { pickedBlob } from './web/pickedBlob';
import { rasterFromPixels } from './web/rasters';

const largestPicture = {
  facingMode: 'environment',
  width: { ideal: 4096 },
  height: { ideal: 4096 },
  resizeMode: 'none',
};

const drawn = (source: CanvasImageSource, size: Size) => {
  const pen = penFor(size, { colorSpace: 'srgb', alpha: false });
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(source, 0, 0, size.width, size.height);
  return pen;
};

const rasterOf = (source: CanvasImageSource, size: Size) =>
  rasterFromPixels(
    drawn(source, size).getImageData(0, 0, size.width, size.height),
  );

const cameraOf = (video: HTMLVideoElement): Camera => {
  const shape = { width: video.videoWidth, height: video.videoHeight };
  return {
    shape,
    peek: () => rasterOf(video, boundSize(shape, detectionSide)),
    async capture() {
      const { canvas } = drawn(video, shape);
      const blob = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: 0.95,
      });
      const raster = await rasterOf(canvas, shape);
      const uri = URL.createObjectURL(blob);
      const close = async () => URL.revokeObjectURL(uri);
      return { file: pickedBlob(blob, null), uri, raster, close };
    },
  };
};

const film = async () =>
  navigator.mediaDevices.getUserMedia({ video: largestPicture });

export const Viewfinder = ({
  onReady,
  onProblem,
}: ViewfinderProps): ReactNode => {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const starting = film().then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        const tracks = stream.getTracks();
        for (const track of tracks) track.onended = () => onProblem('failed');
        return tracks;
      },
      (error: Error) => {
        onProblem(error.name === 'NotAllowedError' ? 'denied' : 'failed');
        return [];
      },
    );
    return () =>
      void starting.then((tracks) => tracks.forEach((track) => track.stop()));
  }, [onProblem]);

  // Turning a phone changes the picture's size.
  const report = () => {
    const { current } = video;
    if (current && current.readyState >= current.HAVE_CURRENT_DATA) {
      onReady(cameraOf(current));
    }
  };

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={report}
      onResize={report}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
};

export const cameraAccess: CameraAccess = {
  openSettings: async () =>
    'Open the site settings from the icon beside the address, and allow the camera.',
  whenAllowed(listener) {
    const watch = new AbortController();
    navigator.permissions.query({ name: 'camera' }).then(
      (status) =>
        status.addEventListener(
          'change',
          () => status.state === 'granted' && listener(),
          watch,
        ),
      // Some browsers cannot tell; "Try again" remains.
      () => undefined,
    );
    return () => watch.abort();
  },
};
