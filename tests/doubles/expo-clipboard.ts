import { isAndroid, phone } from '../phone/phone';

// One call between processes carries about 1 MB, at two bytes a character.
const mostOnAndroid = 500_000;

export const setStringAsync = async (text: string) => {
  if (isAndroid && text.length > mostOnAndroid) {
    throw new Error('android.os.TransactionTooLargeException');
  }
  phone.clipboard = text;
  return true;
};
