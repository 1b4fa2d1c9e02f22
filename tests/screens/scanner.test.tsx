import { lens, resetLens } from 'expo-camera';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { PDFDocument } from 'pdf-lib';
import { AppState, Linking } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import sharp from 'sharp';
import { draftAtom } from '@/atoms/draft';
import { store } from '@/atoms/store';
import { device } from '@/device';
import { limits } from '@/engine/limits';
import { heldDecodesOf } from '@/engine/raster/heldDecodes';
import { frameCorners } from '@/engine/scan';
import { cacheFiles, leaveFree } from '../phone/disk';
import { phone } from '../phone/phone';
import { renderApp } from '../phone/renderApp';

const patience = { timeout: 30_000 };

const photoOf = (shapes) =>
  sharp(
    Buffer.from(
      `<svg width="600" height="800"><rect width="600" height="800" fill="#432"/>${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();

const sheet = '<rect x="120" y="80" width="360" height="560" fill="#eee"/>';
const sheetCorners = [
  [0.2, 0.1],
  [0.8, 0.1],
  [0.8, 0.8],
  [0.2, 0.8],
];
const near = (points) =>
  points.map(([x, y]) => ({
    x: expect.closeTo(x, 2),
    y: expect.closeTo(y, 2),
  }));

const sees = (text) => screen.findByText(text, {}, patience);
const button = (name) => screen.getByRole('button', { name });
const press = async (name) => {
  await waitFor(() => expect(button(name)).toBeEnabled(), patience);
  await act(async () => fireEvent.press(button(name)));
};
const capture = async () => {
  await press('Capture');
  await sees('Keep');
};
const keptPages = async () => {
  await waitFor(() => expect(store.get(draftAtom).arriving).toBe(0), patience);
  return store.get(draftAtom).items;
};
const leavesNoTemporaries = () =>
  waitFor(() => {
    // A kept page's pixels are held on purpose, for its preview.
    heldDecodesOf(device.codec).drop();
    expect(cacheFiles().filter((at) => !/^(Stored|Outbox)\//.test(at))).toEqual(
      [],
    );
    expect(phone.unreleased.size).toBe(0);
  }, patience);

const openScanner = async () => {
  renderApp();
  await press(/^Scan/);
};

beforeEach(async () => {
  resetLens();
  lens.scene = await photoOf(sheet);
});

afterEach(leavesNoTemporaries);

test('a found page is outlined in silence, kept and handed to Selection', async () => {
  await openScanner();
  await sees('Page found');
  expect(lens.shutterSounds).toBe(0);
  expect(button('Done (0)')).toBeDisabled();

  await capture();
  await press('Keep');
  await press('Done (1)');

  expect(screen).toHavePathname('/selection');
  expect(await keptPages()).toMatchObject([
    {
      kind: 'scan',
      error: null,
      edit: { rotation: 0, corners: near(sheetCorners) },
    },
  ]);
});

test('scanned pages become a PDF, whose text is extracted and copied', async () => {
  await openScanner();
  for (const words of ['First sheet', 'Second sheet']) {
    lens.scene = await photoOf(
      `${sheet}<text x="150" y="200" font-family="sans-serif" font-size="36">${words}</text>`,
    );
    await capture();
    await press('Keep');
  }
  await press('Done (2)');
  await press('Continue');
  await press('Process');
  await press('Open PDF');
  await press('Extract text');
  await waitFor(
    () => expect(screen.getAllByTestId('text')).toHaveLength(2),
    patience,
  );
  await press('Copy all');

  expect(phone.clipboard).toMatch(/First sheet[^]+Second sheet/);
  const [pdf] = [...phone.opened, ...phone.shared.flat()];
  const document = await PDFDocument.load(new Uint8Array(pdf.bytes));
  expect(document.getPageCount()).toBe(2);
});

test('corners moved in the rotated view are kept in the picture’s own terms', async () => {
  await openScanner();
  await capture();
  await press('Rotate 90°');
  fireEvent(button('Top left corner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'right' },
  });
  await press('Keep');
  await sees('Done (1)');

  const [page] = await keptPages();
  expect(page.edit.rotation).toBe(90);
  expect(page.edit.corners).toEqual(near(sheetCorners.with(3, [0.2, 0.78])));
  expect(page.width).toBeGreaterThan(page.height);
});

test('a kept page reopens with its corners, which can be corrected', async () => {
  await openScanner();
  await capture();
  await press('Keep');
  await press('Done (1)');
  await press(/^Edit 1/);
  await press('Straighten');
  await sees('Apply');
  fireEvent(button('Top left corner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'down' },
  });
  await press('Apply');
  await press('Done');

  await waitFor(() => expect(screen).toHavePathname('/selection'), patience);
  expect(await keptPages()).toMatchObject([
    { edit: { corners: near(sheetCorners.with(0, [0.2, 0.12])) } },
  ]);
});

test('without a page the corners start at the frame, and cannot cross', async () => {
  lens.scene = await photoOf('');
  await openScanner();
  await capture();
  await sees(/No page edges found/);

  fireGestureHandler(getByGestureTestId('Top left'), [
    { translationX: 0, translationY: 0 },
    { translationX: 5000, translationY: 5000 },
    { translationX: 5000, translationY: 5000 },
  ]);
  await press('Keep');
  await sees('Done (1)');

  const [
    {
      edit: { corners },
    },
  ] = await keptPages();
  expect(corners.slice(1)).toEqual(frameCorners.slice(1));
  expect(corners[0].x).toBeGreaterThan(0.4);
  expect(corners[0].x).toBeLessThan(0.5);
});

test('Retake and Back delete the picture, and return to the camera', async () => {
  await openScanner();
  await capture();
  await press('Retake');
  await capture();
  expect(cacheFiles().filter((at) => at.startsWith('Camera/'))).toHaveLength(1);

  act(() => router.back());
  await sees('Page found');
  expect(screen.queryByText('Keep')).toBeNull();
  act(() => router.back());

  expect(screen).toHavePathname('/');
  await leavesNoTemporaries();
  expect(cacheFiles()).toEqual([]);
});

test('with storage full Keep says so, counts nothing and can be tried again', async () => {
  await openScanner();
  await capture();
  leaveFree(0);
  await press('Keep');
  await sees(/This page is not kept yet.+storage/i);
  expect(store.get(draftAtom)?.items ?? []).toEqual([]);

  leaveFree(1e10);
  await press('Keep');
  await press('Done (1)');
  expect(await keptPages()).toMatchObject([
    { edit: { corners: near(sheetCorners) } },
  ]);
});

test('a failed capture says why and can be repeated', async () => {
  const { scene } = lens;
  lens.scene = null;
  await openScanner();
  await press('Capture');
  await sees('Image could not be captured');

  lens.scene = scene;
  await capture();
});

test('the camera stops at the most pages that a job takes', async () => {
  const limit = jest.replaceProperty(limits, 'pdfPages', 2);
  await openScanner();
  for (let pages = 0; pages < 2; pages++) {
    await capture();
    await press('Keep');
  }

  await sees('2 pages is the most for one job.');
  expect(button('Capture')).toBeDisabled();
  await press('Done (2)');
  limit.restore();
});

test('a denied camera is explained, and starts on return from settings', async () => {
  lens.allowed = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner();
  await sees(/Scanning needs the camera/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  lens.allowed = true;
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => onChange('active'));

  await sees('Page found');
});

test('a camera that does not start can be tried again', async () => {
  lens.starts = false;
  await openScanner();
  await sees('The camera did not start');

  lens.starts = true;
  await press('Try again');

  await sees('Page found');
});
