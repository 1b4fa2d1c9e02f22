import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import sharp from 'sharp';
import { draftAtom } from '@/atoms/draft';
import { jobManager, jobsAtom } from '@/atoms/jobs';
import { store } from '@/atoms/store';
import { device } from '@/device';
import { noEdit } from '@/engine/model/edit';
import { heldDecodesOf } from '@/engine/raster/heldDecodes';
import { cacheFiles, leaveFree } from '../phone/disk';
import { phone } from '../phone/phone';
import { renderApp } from '../phone/renderApp';
import { partShownBy, rulerPicture } from '../support/rulerPicture';
import {
  choose,
  leavesNothingBehind,
  pick,
  press,
  processJob,
  saveToGallery,
  sees,
} from './person';

const near = (values) => values.map((value) => expect.closeTo(value, 1.8));
const items = () => store.get(draftAtom).items;
const picture = () => screen.findByLabelText('Picture in the frame');
const corner = (name) =>
  screen.findByRole('button', { name: `${name} corner` });

const doAction = async (control, actionName, times = 1) => {
  for (let done = 0; done < times; done++) {
    const element = await control();
    await act(async () =>
      fireEvent(element, 'accessibilityAction', {
        nativeEvent: { actionName },
      }),
    );
  }
};

const openEditor = async (index = 0) => {
  const params = { item: items()[index].id };
  await act(async () => router.push({ pathname: '/editor', params }));
  await picture();
};
const done = async () => {
  await press('Done');
  await waitFor(() => expect(screen).not.toHavePathname('/editor'));
};
const editPhoto = async (bytes) => {
  await pick([{ name: 'photo.jpg', bytes: bytes ?? (await rulerPicture()) }]);
  await openEditor();
};

const pageOnDesk = () => {
  const scene =
    '<svg width="600" height="800"><rect width="600" height="800" fill="#432"/><rect x="120" y="80" width="360" height="560" fill="#eee"/></svg>';
  return sharp(Buffer.from(scene)).jpeg().toBuffer();
};

beforeEach(async () => {
  renderApp();
  await screen.findByRole('button', { name: 'App settings' });
});

afterEach(async () => {
  await waitFor(() => expect(cacheFiles().join()).not.toMatch(/previews/));
  // An open selection holds its decoded pixels on purpose.
  heldDecodesOf(device.codec).drop();
  await leavesNothingBehind();
});

test('a screen reader crops and turns pictures in all eight orientations', async () => {
  const formats = ['jpeg', 'png', 'webp'];
  const sources = [1, 2, 3, 4, 5, 6, 7, 8].map(async (orientation) => {
    const format = formats[orientation % 3];
    return {
      name: `${orientation}.${format}`,
      bytes: await rulerPicture(format, orientation),
    };
  });
  await pick(await Promise.all(sources));
  for (const index of items().keys()) {
    await openEditor(index);
    await doAction(() => corner('Top left'), 'right', 5);
    await doAction(() => corner('Bottom right'), 'up', 3);
    await press('Rotate 90°');
    await done();
  }
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Keeps 10% to 100% across, 0% to 94% down',
  );
  await press('Continue');
  await processJob();
  expect(store.get(jobsAtom)[0].items.map(({ error }) => error)).toEqual(
    Array(8).fill(null),
  );

  // An iPhone's gallery takes no WebP, which goes to the share sheet.
  const saved = [...(await saveToGallery()), ...phone.shared.flat()];
  expect(
    await Promise.all(saved.map(({ bytes }) => partShownBy(bytes))),
  ).toEqual(Array(8).fill({ crop: near([0.1, 0, 0.9, 0.94]), rotation: 90 }));
});

test('the picture is pinched and stepped under a frame of the preset’s shape', async () => {
  await pick([{ name: 'me.jpg', bytes: await rulerPicture('jpeg', 6) }]);
  await press('Continue');
  await choose(/^Visa/);
  await press(/^Edit framing/);
  await sees(/head in the oval|Too few pixels/);
  expect(screen.queryByRole('button', { name: 'Top left corner' })).toBeNull();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('Pinch picture'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2, focalX: -5000, focalY: -5000 },
    ]),
  );
  await doAction(picture, 'left', 3);
  expect(await picture()).toHaveAccessibilityValue({
    text: 'Keeps 4% to 37% across, 0% to 50% down',
  });
  await done();
  await processJob();

  const [{ bytes }] = await saveToGallery();
  expect(await sharp(bytes).metadata()).toMatchObject({
    width: 600,
    height: 600,
  });
  expect((await partShownBy(bytes)).crop).toEqual(near([0.04, 0, 1 / 3, 0.5]));
});

test('an edit reopens as it was left, and Reset takes it off', async () => {
  await editPhoto();
  await doAction(picture, 'increment');
  await done();
  expect(items()[0]).toMatchObject({ width: 522, height: 348 });

  await openEditor();
  await sees('522 × 348 px');
  await press('Reset');
  await sees('600 × 400 px');
  await done();
  expect(items()[0]).toMatchObject({ edit: noEdit, width: 600, height: 400 });
});

test('a page in a gallery photo is straightened by its detected corners', async () => {
  await editPhoto(await pageOnDesk());
  await press('Straighten');
  await sees('Drag a corner if it is off the page');
  await doAction(() => corner('Top left'), 'down');
  await press('Apply');
  await picture();
  await done();

  expect(items()[0].edit.corners.flatMap(({ x, y }) => [x, y])).toEqual(
    near([0.2, 0.12, 0.8, 0.1, 0.8, 0.8, 0.2, 0.8]),
  );
});

test('Back leaves Straighten, and then asks before it drops a change', async () => {
  await editPhoto();
  await press('Rotate 90°');
  await press('Straighten');
  await sees('Apply');
  await act(async () => router.back());
  await sees('400 × 600 px');

  await act(async () => router.back());
  await press('Discard changes');
  await waitFor(() => expect(screen).toHavePathname('/selection'));
  expect(items()[0].edit.rotation).toBe(0);

  await openEditor();
  await press('Rotate 90°');
  await act(async () => router.back());
  await press('Keep changes');
  await waitFor(() => expect(screen).toHavePathname('/selection'));
  expect(items()[0].edit.rotation).toBe(90);
});

test('an edit that cannot be stored stays on screen, with the reason', async () => {
  await editPhoto();
  await press('Rotate 90°');
  leaveFree(0);
  await press('Done');
  await sees(/storage/i);
  expect(screen).toHavePathname('/editor');

  leaveFree(1e10);
  await done();
  expect(items()[0].edit.rotation).toBe(90);
});

test('Compare says so when the copy of an edited source is gone', async () => {
  await editPhoto();
  await press('Rotate 90°');
  await done();
  const [{ uri }] = items();
  await press('Continue');
  await processJob();
  const [
    {
      job,
      items: [item],
    },
  ] = store.get(jobsAtom);
  await device.files.remove(uri);
  await act(async () => jobManager.checkFiles(job.id));

  const params = { job: job.id, item: item.id };
  await act(async () => router.push({ pathname: '/compare', params }));
  await choose(/^Before/);
  await sees(/copy of this photo was removed/);
});

const drawBox = (from, to) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('Draw box'), [
      { ...from, numberOfPointers: 1 },
      { ...from, numberOfPointers: 1 },
      { ...to, numberOfPointers: 1 },
    ]),
  );

test('a box drawn on a turned picture stays on its subject, and a screen reader moves and removes one', async () => {
  await editPhoto();
  await press('Rotate 90°');
  await press('Cover');
  // The picture, 400 by 600, then fills the stage within its margin of 24.
  const layout = { width: 448, height: 648 };
  fireEvent(await screen.findByTestId('cover-stage'), 'layout', {
    nativeEvent: { layout },
  });
  await drawBox({ x: 124, y: 84 }, { x: 324, y: 204 });
  const box = (name) => () => screen.findByRole('button', { name });
  await doAction(box('Bottom right corner of box 1'), 'right', 5);
  await box('Box 1, 25% to 85% across, 10% to 30% down')();
  await press('Add box');
  await doAction(box(/^Box 2/), 'remove');
  await press('Crop');
  await press('Rotate 90°');
  await done();

  const covers = items()[0].edit.covers.map(({ x, y, width, height }) => [
    x,
    y,
    width,
    height,
  ]);
  expect(covers).toEqual([near([0.1, 0.15, 0.2, 0.6])]);
});

test('what was cropped off a letter stays off when it is straightened', async () => {
  await editPhoto(await pageOnDesk());
  await doAction(() => corner('Bottom right'), 'up', 20);
  await press('Straighten');
  await press('Apply');
  await picture();
  await done();

  // The page runs from 10% to 80% down, and the crop ends at 60%.
  expect(items()[0].edit.corners).not.toBeNull();
  expect(items()[0].edit.crop.height).toBeCloseTo(5 / 7, 1.5);
});

test('two quick steps of a corner both count', async () => {
  await editPhoto(await pageOnDesk());
  await press('Straighten');
  await sees('Apply');
  const handle = await corner('Top left');
  await act(async () => {
    for (const actionName of ['down', 'down']) {
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
    }
  });
  await press('Apply');
  await done();

  expect(items()[0].edit.corners[0].y).toBeCloseTo(0.14, 1.8);
});
