import { renderRouter } from 'expo-router/testing-library';

// renderRouter turns fake timers on, under which no real file or codec work ends.
const WithRealTimers = ({ children }) => {
  jest.useRealTimers();
  return children;
};

/** Renders the app's real routes over the doubles. */
export const renderApp = (initialUrl = '/') =>
  renderRouter('src/app', { initialUrl, wrapper: WithRealTimers });
