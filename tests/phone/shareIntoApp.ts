import { DeviceEventEmitter } from 'react-native';
import { phone, type Shared } from './phone';

export const shareLink = 'imagecompressor://expo-sharing';

/** Shares files, or a link, from another app on Android. */
export const shareIntoApp = (what: Shared[] | string) => {
  phone.incoming = what;
  DeviceEventEmitter.emit('url', { url: shareLink });
};
