import type { ChosenSettings } from '@/engine/model/settings';
import { limitWords } from '@/helpers/verdictWords';

export const formatNames = {
  auto: 'Auto',
  keep: 'Keep',
  jpeg: 'JPEG',
  webp: 'WebP',
} as const;

export const outputNames = {
  files: 'Separate files',
  zip: 'ZIP',
  pdf: 'PDF',
} as const;

export const paperNames = {
  original: 'Original',
  white: 'White paper',
  bw: 'Black and white',
} as const;

export const pageNames = {
  a4: 'A4',
  letter: 'Letter',
  fit: 'Fit image',
} as const;

export const optionsOf = <Value extends string>(
  names: Record<Value, string>,
): [Value, string][] => Object.entries(names) as [Value, string][];

type Scope = Pick<ChosenSettings, 'output' | 'targetScope'>;

export const scopeNames = (
  output: Scope['output'],
): Record<Scope['targetScope'], string> => ({
  each: output === 'pdf' ? 'Each page' : 'Each photo',
  whole: output === 'files' ? 'All together' : `Whole ${outputNames[output]}`,
});

const weightOf = ({
  targetKB,
  minKB,
  targetScope,
  quality,
}: ChosenSettings): string => {
  if (!targetKB) return `Quality ${quality}`;
  const limit = minKB ? `${minKB}–${targetKB} KB` : limitWords(targetKB);
  return targetScope === 'whole' ? `${limit} in all` : limit;
};

const sizeOf = ({
  resize,
  width,
  height,
  unit,
  longestPx,
}: ChosenSettings): string | null => {
  if (resize === 'exact')
    return `${width}×${height}${unit === 'mm' ? ' mm' : ''}`;
  return resize === 'longest' ? `${longestPx} px` : null;
};

/** A preset's numbers, and whatever else about it must not come as a surprise. */
export const summaryOf = (settings: ChosenSettings): string => {
  const { output, pageSize, format, dpi, targetKB, privacy } = settings;
  return [
    output === 'pdf' && pageNames[pageSize],
    output === 'zip' && outputNames.zip,
    output !== 'pdf' && format === 'webp' && formatNames.webp,
    sizeOf(settings),
    dpi && `${dpi} dpi`,
    (targetKB ?? !dpi) && weightOf(settings),
    privacy === 'keepDate' && 'date kept',
  ]
    .filter(Boolean)
    .join(' · ');
};
