import Toast from 'react-native-toast-message';
import { isFailure, reasonOf } from '@/engine/failure';

export type ToastTone = 'good' | 'warning' | 'danger';

export const toast = (tone: ToastTone, message: string): void =>
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: tone === 'good' ? 2500 : 6000,
  });

/** Starts work from a tap, and shows the reason if it fails. */
export const attempt = (work: Promise<unknown>): void =>
  void work.catch((error: unknown) => {
    if (!isFailure(error, 'cancelled')) toast('danger', reasonOf(error));
  });
