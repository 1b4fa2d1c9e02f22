import { limitAsTyped } from '../typedNumber';
import { emailKB } from './defaultFields';
import type { ChangedFields } from './settingsFields';

/** A preset as the settings screen offers it. */
export interface PresetChoice {
  id: string;
  name: string;
  fields: ChangedFields;
}

const exactJpeg = { format: 'jpeg', resize: 'exact' } as const;
const limited = { mode: 'target' } as const;
const portrait = { ...exactJpeg, subject: 'portrait' } as const;

export const everydayPresets: PresetChoice[] = [
  {
    id: 'email',
    name: 'Email',
    fields: {
      ...limited,
      targetScope: 'whole',
      wholeKB: limitAsTyped(emailKB),
      pdfKB: limitAsTyped(emailKB),
    },
  },
  {
    id: 'storage',
    name: 'Free up space',
    // The long side of a phone's screen.
    fields: {
      mode: 'quality',
      quality: 80,
      resize: 'longest',
      longestPx: '2560',
    },
  },
];

/** They name no authority, as rules change. */
export const formPresets: PresetChoice[] = [
  {
    id: 'formPhoto',
    name: 'Form photo',
    fields: {
      ...portrait,
      ...limited,
      width: '200',
      height: '230',
      minKB: '20',
      targetKB: '50',
    },
  },
  {
    id: 'signature',
    name: 'Signature',
    fields: {
      ...exactJpeg,
      ...limited,
      subject: 'signature',
      fit: 'pad',
      paper: 'white',
      width: '140',
      height: '60',
      minKB: '10',
      targetKB: '20',
    },
  },
  {
    id: 'documentPdf',
    name: 'Document PDF',
    fields: {
      ...limited,
      output: 'pdf',
      pageSize: 'a4',
      paper: 'white',
      pdfKB: '300',
    },
  },
  {
    id: 'visaSquare',
    name: 'Visa square',
    fields: {
      ...portrait,
      ...limited,
      width: '600',
      height: '600',
      minKB: '54',
      targetKB: '240',
    },
  },
  {
    id: 'passportPrint',
    name: 'Passport print',
    fields: {
      ...portrait,
      mode: 'quality',
      quality: 95,
      width: '35',
      height: '45',
      unit: 'mm',
      dpi: '300',
    },
  },
];
