import { useEffect } from 'react';
import { receiveFiles } from '@/atoms/picking';
import { device } from '@/device';
import { attempt } from '@/helpers/toasts';

const receiveShare = async (): Promise<void> =>
  receiveFiles(await device.picker.takeShared());

/** Takes the share that opened the app, and each later one. Mount it after launch. */
export const SharedFiles = (): null => {
  useEffect(() => {
    const receive = (): void => attempt(receiveShare());
    receive();
    return device.picker.onShared(receive);
  }, []);
  return null;
};
