import type { NativeIntent } from 'expo-router';
import { isShareLink } from '@/engine/shareLink';

// A share is no route: the screen stays as it is until the files have arrived.
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({
  path,
  initial,
}) => {
  if (!isShareLink(path)) return path;
  return initial ? '/' : null;
};
