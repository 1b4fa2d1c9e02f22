import { act } from '@testing-library/react-native';
import { Component } from 'react';
import { View } from 'react-native';
import { temporaryPlace, uriOf, writeToDisk } from '../phone/disk';
import { decodePixels, NativeImage } from '../phone/nativeImage';
import { isAndroid, nativeError } from '../phone/phone';

const freshState = () => ({
  allowed: true,
  starts: true,
  /** The JPEG that the lens sees; without one, taking a picture fails. */
  scene: null as Buffer | null,
  shutterSounds: 0,
  /** What Android's camera lists. */
  sizes: ['8160x6120', '4080x3060', '3840x2160', '3264x2448', '1920x1440'],
  /** The size that the last picture was asked for in. */
  pictureSize: undefined as string | undefined,
});

// It outlives jest.resetModules, like the rest of the phone.
export const lens: ReturnType<typeof freshState> = (globalThis.testLens ??=
  freshState());

export const resetLens = () => Object.assign(lens, freshState());

const permission = async () => ({ granted: lens.allowed });

export const Camera = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: permission,
};

export class CameraView extends Component<{
  pictureSize?: string;
  onCameraReady(): void;
  onMountError(error: { message: string }): void;
}> {
  private bound = false;
  private taking = false;

  componentDidMount() {
    setTimeout(() =>
      act(() => {
        this.bound = lens.starts && lens.allowed;
        if (this.bound) this.props.onCameraReady();
        else
          this.props.onMountError({ message: 'Camera could not be started' });
      }),
    );
  }

  async getAvailablePictureSizesAsync() {
    if (!isAndroid) return ['3840x2160', '1920x1080', 'Photo'];
    return this.bound ? lens.sizes : [];
  }

  async takePictureAsync({ pictureRef = false, shutterSound = true }) {
    if (isAndroid && !this.bound) return new Promise(() => {});
    if (!isAndroid && (!this.bound || this.taking)) {
      throw nativeError('ERR_CAMERA_NOT_READY', 'Camera is not ready yet');
    }
    const { scene } = lens;
    if (!scene) throw new Error('Image could not be captured');
    lens.pictureSize = this.props.pictureSize;
    this.taking = true;
    const pixels = await decodePixels(scene);
    this.taking = false;
    if (shutterSound) lens.shutterSounds++;
    if (pictureRef) return new NativeImage(pixels);
    const place = temporaryPlace('Camera', '.jpg');
    writeToDisk(place, scene);
    return { uri: uriOf(place), width: pixels.width, height: pixels.height };
  }

  render() {
    return <View testID="camera" />;
  }
}
