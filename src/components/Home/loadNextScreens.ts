/* eslint-disable @typescript-eslint/no-require-imports -- `import()` would split the browser's bundle */
import { nextTurn } from '@/engine/nextTurn';

/** The router loads a screen's code when it is opened. An open picker leaves time for that. */
export const loadNextScreens = async (): Promise<void> => {
  await nextTurn();
  require('../Selection/SelectionScreen');
  await nextTurn();
  require('../JobSettings/JobSettingsScreen');
  await nextTurn();
  require('../Job/JobScreen');
};
