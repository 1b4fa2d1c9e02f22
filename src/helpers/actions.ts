import type { IconName } from '@/constants';
import type { JobAction } from '@/engine/model/record';

interface ActionWords {
  /** On Home, and as the title of its screens. */
  title: string;
  /** In the action chooser, which also shows the title where the two differ. */
  choice: string;
  hint: string;
  icon: IconName;
}

export const actionWords: Record<JobAction, ActionWords> = {
  compress: {
    title: 'Compress',
    choice: 'Compress',
    hint: 'Fit any upload limit',
    icon: 'contract-outline',
  },
  clean: {
    title: 'Clean Metadata',
    choice: 'Clean only',
    hint: 'Remove location, camera and date',
    icon: 'shield-checkmark-outline',
  },
  scan: {
    title: 'Scan',
    choice: 'Scan',
    hint: 'Straight pages from paper',
    icon: 'scan-outline',
  },
  pdf: {
    title: 'Images to PDF',
    choice: 'PDF',
    hint: 'Merge into one document',
    icon: 'documents-outline',
  },
  ocr: {
    title: 'Extract text',
    choice: 'OCR',
    hint: 'Read the text on each page',
    icon: 'text-outline',
  },
};
