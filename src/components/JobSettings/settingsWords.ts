import { outputOf } from '@/engine/model/outputs';
import type { ChosenSettings } from '@/engine/model/settings';
import { limitWords } from '@/helpers/verdictWords';

export const formatNames = {
  auto: 'Auto',
  keep: 'Keep',
  jpeg: 'JPEG',
  webp: 'WebP',
} as const;

export const resizeNames = {
  auto: 'Auto',
  none: 'None',
  longest: 'Longest side',
  exact: 'Exact W×H',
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

/** A picture is no page where a page holds several. */
export const pictureNoun = (settings: ChosenSettings): string =>
  settings.perPage > 1 ? 'picture' : outputOf(settings).noun;

export const scopeNames = (
  settings: ChosenSettings,
): Record<ChosenSettings['targetScope'], string> => {
  const { bundle } = outputOf(settings);
  return {
    each: `Each ${pictureNoun(settings)}`,
    whole: bundle ? `Whole ${outputNames[settings.output]}` : 'All together',
  };
};

export const privacyWords = {
  full: 'On',
  keepDate: 'On · date kept',
  off: 'Off',
};

const joined = (...parts: (string | false | null)[]): string =>
  parts.filter(Boolean).join(' · ');

const weightWords = (settings: ChosenSettings): string => {
  const { targetKB, minKB, targetScope, quality } = settings;
  if (!targetKB) return `Quality ${quality}`;
  const most = limitWords(targetKB);
  const least = minKB && (targetKB < 1000 ? minKB : limitWords(minKB));
  const limit = least ? `${least} to ${most}` : most;
  return targetScope === 'whole' ? `${limit} in all` : limit;
};

const fitWords = { crop: null, pad: 'on white', stretch: 'stretched' };

export const resizeWords = (settings: ChosenSettings): string => {
  const { resize, width, height, unit, dpi, lockRatio, fit } = settings;
  if (resize === 'longest') return `Longest side ${settings.longestPx} px`;
  if (resize !== 'exact') return resizeNames[resize];
  return joined(
    `${lockRatio ? 'Within ' : ''}${width} × ${height} ${unit}`,
    !lockRatio && fitWords[fit],
    dpi !== null && `${dpi} dpi`,
  );
};

export const formatWords = (settings: ChosenSettings): string => {
  const { format, convertPng, paper, enhance } = settings;
  const { paged } = outputOf(settings);
  return joined(
    !paged && formatNames[format],
    convertPng && `PNG to ${formatNames[convertPng]}`,
    (paged || paper !== 'original') && paperNames[paper],
    !enhance && 'not enhanced',
  );
};

export const outputWords = (settings: ChosenSettings): string => {
  const { output, pageSize, perPage, marginMm } = settings;
  if (!outputOf(settings).paged) return outputNames[output];
  return joined(
    `${pageNames[pageSize]} PDF`,
    perPage > 1 && `${perPage} a page`,
    `${marginMm} mm margin`,
  );
};

/** All that a preset sets, given the settings that it alone would make. */
export const summaryOf = (settings: ChosenSettings): string => {
  const { resize, output, privacy } = settings;
  const look = formatWords(settings);
  return joined(
    weightWords(settings),
    resize !== 'auto' && resize !== 'none' && resizeWords(settings),
    look !== formatNames.auto && look !== paperNames.original && look,
    output !== 'files' && outputWords(settings),
    privacy === 'keepDate' && 'date kept',
  );
};
