import { placeOf, seenAt } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';

const provider = 'content://app.FileSystemFileProvider';

export const startActivityAsync = async (action, { data, type, flags = 0 }) => {
  if (!isAndroid) throw new Error('IntentLauncher is not available on iOS.');
  if (!data.startsWith(provider)) throw new Error('FileUriExposedException');
  const isViewable =
    action === 'android.intent.action.VIEW' && type === 'application/pdf';
  if (!isViewable || !phone.hasPdfViewer) {
    throw new Error('No Activity found to handle Intent');
  }
  const mayRead = flags & 1;
  if (mayRead) phone.opened.push(seenAt(placeOf(data.slice(provider.length))));
  return { resultCode: 0 };
};
