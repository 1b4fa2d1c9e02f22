import { bigEndian, join, littleEndian } from '../bytes';
import type { Field } from './tiff';
import { tags, types } from './tiff';

export const textField = (tag: number, text: string): Field => ({
  tag,
  type: types.text,
  count: text.length + 1,
  value: join([text, [0]]),
});

export const rationalField = (
  little: boolean,
  tag: number,
  ...fractions: [numerator: number, denominator: number][]
): Field => ({
  tag,
  type: types.rational,
  count: fractions.length,
  value: join(
    fractions.flat().map((n) => (little ? littleEndian : bigEndian)(n, 4)),
  ),
});

/** An offset that tells no place. */
export const noZone = '+00:00';

/** From `YYYY-MM-DDTHH:mm:ss`. */
export const takenField = (takenAt: string): Field =>
  textField(tags.taken, takenAt.replace(/-/g, ':').replace('T', ' '));

// A ten-thousandth of a second of arc is 3 mm.
const perSecond = 10_000;
const perMinute = 60 * perSecond;
const perDegree = 60 * perMinute;

export const positionFields = (
  little: boolean,
  { latitude, longitude }: { latitude: number; longitude: number },
): Field[] => {
  const angle = (tag: number, degrees: number): Field => {
    const steps = Math.round(Math.abs(degrees) * perDegree);
    return rationalField(
      little,
      tag,
      [Math.floor(steps / perDegree), 1],
      [Math.floor((steps % perDegree) / perMinute), 1],
      [steps % perMinute, perSecond],
    );
  };
  return [
    textField(tags.latitudeSide, latitude < 0 ? 'S' : 'N'),
    angle(tags.latitude, latitude),
    textField(tags.longitudeSide, longitude < 0 ? 'W' : 'E'),
    angle(tags.longitude, longitude),
  ];
};

/** Of fields with the same tag, the last one counts. */
export const merged = (...fields: Field[]): Field[] => [
  ...new Map(fields.map((field) => [field.tag, field])).values(),
];
