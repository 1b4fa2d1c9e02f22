import { renderRouter, screen } from 'expo-router/testing-library';
import { launchAtom } from '@/atoms/launch';
import { store } from '@/atoms/store';

// renderRouter turns fake timers on, under which no real file or codec work ends.
const WithRealTimers = ({ children }) => {
  jest.useRealTimers();
  return children;
};

const mount = (initialUrl: string) =>
  renderRouter('src/app', { initialUrl, wrapper: WithRealTimers });

/** Starts the app: its real routes, over the doubles. */
export const renderApp = (initialUrl = '/') => {
  store.set(launchAtom, null);
  return mount(initialUrl);
};

/** As when Android's font size changes: new screens, in the same JavaScript. */
export const recreateActivity = () => {
  screen.unmount();
  mount('/');
};
