import { isAndroid, nativeError } from '../phone/phone';
import { showShareSheet } from '../phone/shareSheet';

let isOpen = false;

export const shareAsync = async (uri: string) => {
  if (isAndroid && isOpen) {
    throw nativeError('ERR_SHARING_IN_PROGRESS', 'Another share is open.');
  }
  isOpen = true;
  await showShareSheet([uri]).finally(() => (isOpen = false));
};
