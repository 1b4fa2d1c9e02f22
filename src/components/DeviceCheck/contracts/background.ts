import { AppState, Platform } from 'react-native';
import { nextTurn } from '@/engine/nextTurn';
import { contract } from './contract';
import { ensure } from './ensure';

const waitForLeavingMs = 30_000;
// The last turn before the app is paused can also see it in the background.
const turnsThatCount = 100;

export const backgroundContract = contract('Background', [
  {
    title: 'Work goes on while another app is in front',
    instruction: 'Go to the home screen, and come back after two seconds.',
    // iOS suspends the app, and the job goes on when it is back.
    appliesTo: () => Platform.OS === 'android',
    async run() {
      const isAway = (): boolean => AppState.currentState === 'background';
      const deadline = Date.now() + waitForLeavingMs;
      while (!isAway() && Date.now() < deadline) await nextTurn();
      for (let turn = 0; turn < turnsThatCount; turn++) {
        ensure(isAway(), 'Work stood still, or the app was never left.');
        await nextTurn();
      }
    },
  },
]);
