import Toast from 'react-native-toast-message';
import { isFailure, reasonOf } from '@/engine/failure';

export type ToastTone = 'muted' | 'good' | 'warning' | 'danger';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export const undoMs = 8000;

const visibleMs = { muted: undoMs, good: 2500, warning: 6000, danger: 6000 };

let shown: ToastTone | null = null;
let screensLeft = 0;

export const toast = (
  tone: ToastTone,
  message: string,
  action?: ToastAction,
): void => {
  shown = tone;
  Toast.show({
    type: tone,
    text1: message,
    props: { action },
    visibilityTime: visibleMs[tone],
  });
};

/** "Saved" and "Undo" belong to their screen. Trouble stays until it can have been read. */
export const hideScreenToast = (): void => {
  screensLeft++;
  if (shown === 'good' || shown === 'muted') Toast.hide();
};

/** Call as work starts. What it gives says "done" only if the screen is still the same. */
export const doneToast = (): ((message: string) => void) => {
  const screen = screensLeft;
  return (message) => {
    if (screen === screensLeft) toast('good', message);
  };
};

/** Starts work from a tap, and shows the reason if it fails. */
export const attempt = (work: Promise<unknown>): void =>
  void work.catch((error: unknown) => {
    if (!isFailure(error, 'cancelled')) toast('danger', reasonOf(error));
  });
