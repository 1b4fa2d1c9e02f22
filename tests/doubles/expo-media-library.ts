import { placeOf, seenAt } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';

const needsPermission = () => !isAndroid || phone.androidApi < 30;

export const requestPermissionsAsync = async (writeOnly = false) => {
  if (!writeOnly) throw new Error('The app must not ask to read the library.');
  phone.prompts.push('gallery');
  return { granted: phone.allowsGallery };
};

export const getPermissionsAsync = async () => ({
  granted: phone.photoAccess !== 'none',
  accessPrivileges: phone.photoAccess,
});

export const presentPermissionsPicker = async () => {
  phone.prompts.push('manageAccess');
};

export const Asset = {
  async create(uri: string) {
    const granted = phone.allowsGallery && phone.prompts.includes('gallery');
    if (needsPermission() && !granted) throw new Error('Missing permission');
    // Android reads the type from the address, and only from a plain one.
    const typed = isAndroid
      ? /\/[\w.()%-]+\.(jpe?g|png|webp)$/i
      : /\.(jpe?g|png)$/i;
    if (!typed.test(uri)) throw new Error('The gallery refused the file.');
    phone.gallery.push(seenAt(placeOf(uri)));
    return { id: String(phone.gallery.length) };
  },
};
