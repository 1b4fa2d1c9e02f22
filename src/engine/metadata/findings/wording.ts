import dayjs from 'dayjs';
import type { Moment } from './dates';
import type { Position } from './position';

const longestValue = 120;

/** The first value that is text and says something, made fit to show. */
export const firstText = (...values: unknown[]): string | undefined =>
  values
    .filter((value) => typeof value === 'string')
    .map((value) =>
      value
        // Control and direction characters would garble the line.
        .replace(/[\s\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]+/g, ' ')
        .trim()
        .slice(0, longestValue),
    )
    .find(Boolean);

/** The parts that are there, once each, as one line. */
export const listed = (...parts: (string | false | undefined)[]): string =>
  [...new Set(parts.filter(Boolean))].join(', ');

export const capitalised = (line: string): string =>
  line.charAt(0).toUpperCase() + line.slice(1);

export const positionWords = ({ latitude, longitude }: Position): string =>
  listed(
    `${Math.abs(latitude).toFixed(4)}° ${latitude < 0 ? 'S' : 'N'}`,
    `${Math.abs(longitude).toFixed(4)}° ${longitude < 0 ? 'W' : 'E'}`,
  );

/** "Canon" and "Canon EOS 5D" make "Canon EOS 5D". */
export const cameraWords = (make = '', model = ''): string => {
  const brand = make.toLowerCase().split(' ')[0] ?? '';
  return model.toLowerCase().startsWith(brand)
    ? model
    : `${make} ${model}`.trim();
};

export const dateWords = ({ day, time }: Moment): string =>
  listed(dayjs(day).format('D MMMM YYYY'), time?.slice(0, 5));
