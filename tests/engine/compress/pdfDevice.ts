import { pdfRenderer } from '@/device/pdfRenderer.web';
import { testDevice } from '../../support/testDevice';

export const pdfDevice = () => Object.assign(testDevice(), { pdfRenderer });
