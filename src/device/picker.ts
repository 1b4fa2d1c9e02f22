import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerResult,
} from 'expo-image-picker';
import {
  getPermissionsAsync,
  presentPermissionsPicker,
} from 'expo-media-library';
import { Platform } from 'react-native';
import type { PickedFile, Picker } from '@/engine/ports';
import { onDisk } from './onDisk';
import { pickedFile } from './pickedFile';
import { onShared, takeShared } from './sharedFiles';

// Android's picker throws when asked for more.
const mostOnAndroid = 100;

const pickedFiles = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri, fileName }) => pickedFile(uri, fileName ?? null));

export const picker: Picker = {
  pick: (limit) =>
    onDisk(async () =>
      pickedFiles(
        await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit:
            Platform.OS === 'android' ? Math.min(limit, mostOnAndroid) : limit,
          // Any other pair of these two re-encodes the photo.
          quality: 1,
          preferredAssetRepresentationMode: Representation.Current,
        }),
      ),
    ),

  async recover() {
    const result = await onDisk(getPendingResultAsync);
    return result && 'assets' in result ? pickedFiles(result) : [];
  },

  takeShared,
  onShared,

  // The Android app declares no permission that could be limited.
  accessIsLimited: async () =>
    Platform.OS === 'ios' &&
    (await getPermissionsAsync()).accessPrivileges === 'limited',

  manageAccess: () => presentPermissionsPicker(),
};
