import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Device } from '@/engine/ports';
import { codec } from './codec';
import { files } from './files';
import { outlet } from './outlet';
import { pdfRenderer } from './pdfRenderer';
import { picker } from './picker';
import { textReader } from './textReader';
import { vision } from './vision';

export { claimDevice } from './claim';

export const device: Device = {
  files,
  codec,
  vision,
  textReader,
  pdfRenderer,
  picker,
  outlet,
  store: AsyncStorage,
  newId: randomUUID,
};
