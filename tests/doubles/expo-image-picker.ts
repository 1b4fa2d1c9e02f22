import path from 'node:path';
import sharp from 'sharp';
import { seenAt, temporaryPlace, uriOf, writeToDisk } from '../phone/disk';
import { isHeic } from '../phone/nativeImage';
import { isAndroid, phone, type Seen } from '../phone/phone';

export const UIImagePickerPreferredAssetRepresentationMode = {
  Automatic: 'automatic',
  Compatible: 'compatible',
  Current: 'current',
};

const copyToCache = async (picked: string | Seen, reencodes: boolean) => {
  const { name, bytes } = typeof picked === 'string' ? seenAt(picked) : picked;
  const extension = isAndroid && isHeic(bytes) ? '.jpeg' : path.extname(name);
  // Where Android can tell no type, it hands over the original's own address.
  if (isAndroid && !extension) {
    writeToDisk(path.join(phone.root, name), bytes);
    return { uri: `content://media/${name}`, type: null };
  }
  const place = temporaryPlace('ImagePicker', extension);
  writeToDisk(place, reencodes ? await sharp(bytes).toBuffer() : bytes);
  return { uri: uriOf(place), fileName: name, type: 'image' };
};

const resultOf = async (pick: (string | Seen)[], reencodes = false) => ({
  canceled: false,
  assets: await Promise.all(pick.map((file) => copyToCache(file, reencodes))),
});

export const launchImageLibraryAsync = async ({
  allowsMultipleSelection = false,
  selectionLimit = 0,
  quality = 1,
  preferredAssetRepresentationMode: representation = 'current',
}) => {
  if (isAndroid && selectionLimit > 100) {
    throw new Error('Max items must be less or equals the system limit');
  }
  const pick = phone.picks.shift();
  if (!pick) return { canceled: true, assets: null };
  const most = allowsMultipleSelection ? selectionLimit || Infinity : 1;
  const reencodes = quality < 1 || (!isAndroid && representation !== 'current');
  return resultOf(pick.slice(0, most), reencodes);
};

export const getPendingResultAsync = async () => {
  const pick = phone.pendingPick;
  phone.pendingPick = null;
  return isAndroid && pick ? resultOf(pick) : null;
};
