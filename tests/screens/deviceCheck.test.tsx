import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { store } from '@/atoms/store';
import { outcomesAtom } from '@/components/DeviceCheck/useOutcomes';
import { phone } from '../phone/phone';
import { renderApp } from '../phone/renderApp';
import { goHome, photos, press, sees } from './person';

beforeEach(() => store.set(outcomesAtom, new Map()));

const tryTheGallery = () => press('Try: The gallery takes a picture');

test('the device check shows a failure with its reason, and can try again', async () => {
  Object.assign(phone, { allowsGallery: false, androidApi: 29 });
  renderApp('/device-check');

  await tryTheGallery();
  expect(await screen.findByText('Access was refused.')).toBeOnTheScreen();
  expect(screen.getByText(/^0 passed, 1 failed/)).toBeOnTheScreen();

  phone.allowsGallery = true;
  await tryTheGallery();
  expect(await screen.findByText(/^1 passed, 0 failed/)).toBeOnTheScreen();
  expect(phone.gallery).toHaveLength(1);
});

test('the shared report has the time of each step, and no name of a photo', async () => {
  phone.picks.push(await photos(2, { width: 1200, height: 900 }));
  renderApp('/device-check');
  await press('Try: Your own photos to 100 KB');
  await sees(/^1 passed/);
  await press('Share the report');
  await waitFor(() => expect(phone.shared).toHaveLength(1));

  const report = phone.shared[0][0].bytes.toString();
  expect(report).toMatch(
    /passed: Your own photos to 100 KB\n +2 × 1.1 MP, .* \d+ ms a photo\n +Import: \d+ ms .*2 decodes in .*\n +Process: .*encodes in/,
  );
  expect(report).toContain('waiting: One file is shared');
  expect(report).not.toContain('photo 1');
});

test('what a person saw is reported, though they left the screen to look', async () => {
  renderApp('/device-check');
  await press('Works: The preview follows a swipe');
  await goHome();
  await act(async () => router.push('/device-check'));
  await press('Fails: A field takes every key');
  await sees(/^1 passed, 1 failed/);
  await press('Share the report');
  await waitFor(() => expect(phone.shared).toHaveLength(1));

  const report = phone.shared[0][0].bytes.toString();
  expect(report).toContain('passed: The preview follows a swipe');
  expect(report).toContain('failed: A field takes every key');
});
