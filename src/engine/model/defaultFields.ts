import { limitAsTyped } from '../typedNumber';
import type { Draft } from './draft';
import { outputOf } from './outputs';
import type { Prefs } from './prefs';
import type { DraftAction } from './record';
import type { ChangedFields, SettingsFields } from './settingsFields';

export type DraftChoices = Pick<Draft, 'action' | 'items' | 'changedFields'> & {
  arriving?: number;
};

/** With those that are still being read. */
export const pictureCount = ({ items, arriving = 0 }: DraftChoices): number =>
  items.length + arriving;

export const commonLimitsKB = {
  targetKB: [20, 50, 100, 200, 500, 1000, 2000],
  pdfKB: [100, 300, 500, 1000, 2000, 5000, 10_000, 18_000],
  wholeKB: [1000, 2000, 5000, 10_000, 18_000],
};

export const printDpi = 300;

/** Still under 25 MB once it is encoded as an attachment. */
export const emailKB = 18_000;

const readablePageKB = 300;

/** The smallest common limit that leaves every page readable. */
const pdfLimitKB = (pages: number): number =>
  commonLimitsKB.wholeKB.find((limit) => limit >= pages * readablePageKB) ??
  emailKB;

/** What an action's screen does not offer, whatever was chosen under another. */
export const fixedFields: Record<DraftAction, ChangedFields> = {
  compress: { keepPixels: false },
  pdf: { keepPixels: false, output: 'pdf' },
  clean: { mode: 'quality', format: 'keep', resize: 'none', paper: 'original' },
  ocr: { mode: 'quality', resize: 'none', paper: 'original', output: 'files' },
};

/** Some defaults follow the mode, output and unit that were chosen. */
export const defaultFields = (
  draft: DraftChoices,
  prefs: Prefs,
  chosen: ChangedFields,
): SettingsFields => {
  const { action } = draft;
  const forPdf = action === 'pdf';
  const defaultMode = action === 'compress' ? prefs.lastMode : 'quality';
  const { mode = defaultMode, output = 'files', unit } = chosen;
  // 2,500 px is over 200 dpi on A4, and keeps 200 pages within a phone's memory.
  const resizeAtQuality = forPdf ? 'longest' : 'none';
  return {
    mode: defaultMode,
    quality: prefs.defaultQuality,
    targetKB: limitAsTyped(prefs.lastTargetKB),
    minKB: '',
    wholeKB: limitAsTyped(emailKB),
    wholeMinKB: '',
    pdfKB: limitAsTyped(pdfLimitKB(pictureCount(draft))),
    pdfMinKB: '',
    targetScope: outputOf({ output }).defaultScope,
    format: 'auto',
    convertPng: null,
    resize: mode === 'target' ? 'auto' : resizeAtQuality,
    longestPx: forPdf ? '2500' : '1920',
    width: '',
    height: '',
    unit: 'px',
    dpi: unit === 'mm' ? String(printDpi) : '',
    lockRatio: false,
    fit: 'crop',
    subject: 'any',
    paper: 'original',
    enhance: true,
    privacy: action === 'clean' || prefs.defaultStrip ? 'full' : 'off',
    keepPixels: false,
    output: 'files',
    pageSize: 'a4',
    marginMm: '10',
    perPage: 1,
  };
};
