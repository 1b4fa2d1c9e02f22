import { act, screen } from 'expo-router/testing-library';
import { prefsAtom } from '@/atoms/prefs';
import { store } from '@/atoms/store';
import { defaultPrefs } from '@/engine/model/prefs';
import { services } from '@/services';
import { LocalAds } from '@/services/localAds';
import { LocalBilling } from '@/services/localBilling';
import { skipAhead } from '../phone/clock';
import { pauseJobAfter } from '../phone/pauseJob';
import { renderApp } from '../phone/renderApp';
import {
  goHome,
  photos,
  press,
  processJob,
  saveToGallery,
  sees,
  setUp,
} from './person';

const minute = 60_000;
const day = 24 * 60 * minute;
const owned = 'Ads are removed. Thank you.';
const unavailable = 'The store is unavailable. Try again later.';

let ads: LocalAds;
let billing: LocalBilling;

const banner = () => screen.queryByLabelText('Advertisement');
const letPass = (ms: number) => act(() => skipAhead(ms));

beforeEach(() => {
  services.ads = ads = new LocalAds();
  services.billing = billing = new LocalBilling();
});

describe('during a job', () => {
  test('the banner is on Home and not on Progress', async () => {
    renderApp();
    await screen.findByLabelText('Advertisement');
    await setUp(await photos(1), 'Quality');
    const resume = pauseJobAfter(0);
    await press('Process');

    await sees('0/1');
    expect(banner()).toBeNull();
    resume();
    await screen.findByTestId('totals');
  });

  test('an ad and a store that take a day delay nothing', async () => {
    ads.delayMs = billing.delayMs = day;
    renderApp();
    await press('App settings');
    await press(/^Remove ads/);
    await goHome();

    await setUp(await photos(1));
    await processJob();
    expect(await saveToGallery()).toHaveLength(1);
    // Or the store would answer in a later test.
    await letPass(day);
  });
});

describe('on Home and in the settings', () => {
  const launch = async () => {
    renderApp();
    await sees('Recent jobs');
    await letPass(minute);
  };

  const ask = async (request: RegExp) => {
    await press('App settings');
    await press(request);
  };

  test('a banner that fails collapses', async () => {
    await launch();
    expect(banner()).toBeOnTheScreen();
    act(() => ads.fail());
    expect(banner()).toBeNull();
  });

  test.each([{ refuses: true }, { delayMs: day }])(
    'an ad with %j leaves no banner, then or later',
    async (trouble) => {
      Object.assign(ads, trouble);
      await launch();
      expect(banner()).toBeNull();
      await letPass(day);
      expect(banner()).toBeNull();
    },
  );

  test('a confirmed purchase hides the banner, also after a relaunch with no store', async () => {
    await launch();
    await ask(/^Remove ads/);
    await sees(owned);
    await goHome();
    expect(banner()).toBeNull();

    screen.unmount();
    services.billing = new LocalBilling();
    Object.assign(services.billing, { answer: 'unreachable' });
    store.set(prefsAtom, defaultPrefs);
    await launch();
    expect(banner()).toBeNull();
    await ask(/^Restore/);
    await sees(unavailable);
    expect(screen.getByText(owned)).toBeOnTheScreen();
  });

  test('a refused purchase keeps the banner', async () => {
    billing.answer = 'refuse';
    await launch();
    await ask(/^Remove ads/);
    await sees('The store did not confirm the purchase.');
    await goHome();
    expect(banner()).toBeOnTheScreen();
  });

  test('an unreachable store offers Retry', async () => {
    billing.answer = 'unreachable';
    await launch();
    await ask(/^Remove ads/);
    await sees(unavailable);
    expect(screen.queryByText(owned)).toBeNull();

    billing.answer = 'confirm';
    await press('Retry');
    await sees(owned);
  });

  test('a slow store is called unavailable, and its late confirmation counts', async () => {
    billing.delayMs = day;
    await launch();
    await ask(/^Remove ads/);
    await letPass(minute);
    await sees(unavailable);
    expect(screen.queryByText(owned)).toBeNull();

    await letPass(day);
    await sees(owned);
    expect(screen.queryByText(unavailable)).toBeNull();
  });

  test('Restore finds an earlier purchase, and a refund brings the banner back', async () => {
    billing.setOwned(true);
    await launch();
    expect(banner()).toBeOnTheScreen();
    await ask(/^Restore/);
    await sees(owned);

    act(() => billing.setOwned(false));
    await press(/^Restore/);
    await sees('The store has no purchase to restore.');
    await goHome();
    await screen.findByLabelText('Advertisement');
  });
});
