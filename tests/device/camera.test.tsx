import { render, waitFor } from '@testing-library/react-native';
import { Viewfinder } from '@/device/camera';
import { files } from '@/device/files';
import { moderatePictureSize } from '@/device/pictureSize';
import { lens, resetLens } from '../doubles/expo-camera';
import { cacheFiles, leaveFree } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';
import { flatPicture } from '../phone/pictures';

const openCamera = async () => {
  resetLens().scene = await flatPicture(30, 40).jpeg().toBuffer();
  const onReady = jest.fn();
  render(<Viewfinder onReady={onReady} onProblem={jest.fn()} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  return onReady.mock.lastCall[0];
};

test('a shot that could not be stored can be kept again', async () => {
  const shot = await (await openCamera()).capture();
  await shot.file.keepAt('page');
  await files.remove('page');
  leaveFree(0);
  await expect(shot.file.keepAt('page')).rejects.toMatchObject({
    code: 'diskFull',
  });

  phone.capacity = Infinity;
  await shot.file.keepAt('page');
  await shot.close();
  expect(await files.size('page')).toBe(lens.scene.length);
  expect(cacheFiles()).toEqual(['Stored/page']);
});

test('Android takes 8 MP stills, and iOS its photo size', async () => {
  const camera = await openCamera();
  await waitFor(async () => {
    await camera.peek();
    expect(lens.pictureSize).toBe(isAndroid ? '3264x2448' : undefined);
  });
});

test('a camera with no moderate size keeps its largest', async () => {
  const sizes = ['3840x2160', '2592x1944', '1920x1440'];
  const view = { getAvailablePictureSizesAsync: async () => sizes };
  expect(await moderatePictureSize(view)).toBeUndefined();
});
