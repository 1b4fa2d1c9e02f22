import { router } from 'expo-router';
import { screen, waitFor } from 'expo-router/testing-library';
import { pauseJobAfter } from '../phone/pauseJob';
import { cacheFiles } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';
import { recreateActivity, renderApp } from '../phone/renderApp';
import { shareIntoApp } from '../phone/shareIntoApp';
import { privateTags } from '../support/exiftool';
import { invented, withTags } from '../support/taggedImages';
import {
  leavesNothingBehind,
  photos,
  pick,
  press,
  processJob,
  saveToGallery,
  sees,
  setUp,
} from './person';

const selectionIsReady = () =>
  screen.findByRole('button', { name: 'Continue', disabled: false });

const savedNames = async () => {
  await selectionIsReady();
  await press('Continue');
  await processJob();
  return (await saveToGallery()).map(({ name }) => name);
};

afterEach(leavesNothingBehind);

test('the app opens at Home when nothing was shared', async () => {
  renderApp();
  await screen.findAllByRole('button', { name: 'Compress' });
  expect(screen).toHavePathname('/');
});

if (isAndroid) {
  test('a share starts the app, and its photo leaves again clean', async () => {
    const [{ bytes }] = await photos(1);
    const tagged = Buffer.from(withTags(bytes, `-Make=${invented.make}`));
    shareIntoApp([{ name: 'cat.jpg', bytes: tagged }]);
    renderApp();

    await selectionIsReady();
    await press('Continue');
    await processJob();
    await press('Share');
    await waitFor(() => expect(phone.shared).toHaveLength(1));
    const [[sent]] = phone.shared;
    expect(sent.name).toBe('cat_small.jpg');
    expect(privateTags([sent.bytes])).toEqual([[]]);
  });

  test('a share opens Selection from any screen of a running app', async () => {
    renderApp();
    await press('App settings');
    shareIntoApp(await photos(2));

    expect(await savedNames()).toEqual([
      'photo 1_small.jpg',
      'photo 2_small.jpg',
    ]);
  });

  test('a share can join a selection that is waiting', async () => {
    const [picked, shared] = await photos(2);
    renderApp();
    await pick([picked]);
    shareIntoApp([shared]);
    await press('Add to it');

    expect(await savedNames()).toEqual([
      'photo 1_small.jpg',
      'photo 2_small.jpg',
    ]);
  });

  test('a re-created activity keeps the selection', async () => {
    renderApp();
    await pick(await photos(2));
    recreateActivity();
    await press('Resume');

    expect(await savedNames()).toHaveLength(2);
  });

  test('a job goes on through a re-created activity', async () => {
    renderApp();
    await setUp(await photos(3), 'Quality');
    const resume = pauseJobAfter(1);
    await press('Process');
    await sees('1/3');
    const job = screen.getPathnameWithParams();
    recreateActivity();
    await sees('Recent jobs');
    router.navigate(job);
    await sees('1/3');
    resume();

    await screen.findByTestId('totals');
    expect(await saveToGallery()).toHaveLength(3);
  });

  test('a ZIP is finished while another app is in front', async () => {
    renderApp();
    await setUp(await photos(3), 'Quality', 'ZIP');
    const resume = pauseJobAfter(0);
    await press('Process');
    await sees('0/3');
    phone.inBackground = true;
    resume();

    await waitFor(() =>
      expect(cacheFiles()).toContainEqual(expect.stringMatching(/\.zip$/)),
    );
    phone.inBackground = false;
    await screen.findByTestId('totals');
  });
}
