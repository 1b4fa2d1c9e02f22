import { momentIn, takenIn } from './dates';
import type { Evidence } from './evidence';
import { valueAt, valuesAt } from './evidence';
import { storedText } from './fieldText';
import { address, places } from './places';
import { positionIn } from './position';
import {
  cameraWords,
  dateWords,
  firstText,
  listed,
  positionWords,
} from './wording';
import { xmpValue } from './xmp';

export const location = (found: Evidence): string => {
  const { exif, xmp, trailer } = found;
  const position = positionIn(exif, xmp) ?? trailer.position;
  const altitude = exif.map((tags) => Number(tags.GPSAltitude)).find(Boolean);
  return (
    listed(
      position && positionWords(position),
      ...address.map((part) => valueAt(found, part)),
    ) || (altitude ? `An altitude of ${Math.round(altitude)} m` : '')
  );
};

export const camera = (found: Evidence): string => {
  const value = (name: keyof typeof places): string | undefined =>
    valueAt(found, places[name]);
  const lens = cameraWords(value('lensMake'), value('lens'));
  const [serial, lensSerial] = [value('serial'), value('lensSerial')];
  const name = cameraWords(value('make'), value('model')) || value('device');
  return listed(
    name,
    serial && `${name ? 's' : 'S'}erial number ${serial}`,
    lens && `${name || serial ? 'l' : 'L'}ens ${lens}`,
    lensSerial && `lens serial number ${lensSerial}`,
  );
};

export const date = (found: Evidence): string | undefined => {
  const taken = takenIn(found);
  if (taken) return dateWords(taken);
  const fix = [
    ...found.exif.map((tags) => tags.GPSDateStamp),
    xmpValue(found.xmp, 'GPSTimeStamp'),
  ]
    .map(momentIn)
    .find(Boolean);
  if (fix) return `${dateWords(fix)}, by the GPS clock`;
  const changed = valuesAt(found, places.changed).map(momentIn).find(Boolean);
  if (changed) return `Last changed ${dateWords(changed)}`;
  // PNG leaves the form of its creation time to the writer.
  const created = valueAt(found, { png: ['creation time'] });
  return created && `“${created}”, which the app cannot read as a date`;
};

export const author = (found: Evidence): string =>
  listed(
    valueAt(found, places.author) ?? valueAt(found, places.rights),
    valueAt(found, places.contact) && 'contact details',
  );

const comments = ({ blocks }: Evidence): string[] =>
  blocks.comments.flatMap((comment) => firstText(storedText(comment)) ?? []);

// More would push the other lines out of sight.
const mostQuotes = 3;

export const caption = (found: Evidence): string =>
  listed(
    ...[...new Set([...valuesAt(found, places.caption), ...comments(found)])]
      .slice(0, mostQuotes)
      .map((text) => `“${text}”`),
    valueAt(found, places.keywords) && 'keywords',
    valueAt(found, places.people) && 'the names of people',
  );
