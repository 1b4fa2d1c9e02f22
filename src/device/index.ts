import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Device } from '@/engine/ports';
import { codec } from './codec';
import { files } from './files';
import { exporter } from './exporter';
import { pdfRenderer } from './pdfRenderer';
import { picker } from './picker';
import { pixelWorker } from './pixelWorker';
import { textReader } from './textReader';
import { vision } from './vision';

export { claimDevice } from './claim';

export const device: Device = {
  files,
  codec,
  vision,
  pixelWorker,
  textReader,
  pdfRenderer,
  picker,
  exporter,
  store: AsyncStorage,
  newId: randomUUID,
};
