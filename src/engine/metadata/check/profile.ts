import { Cursor } from './cursor';
import { checkProfileTag } from './profileTag';

export const profileFound = 'a colour profile with more in it than colours';

const checkHeader = (icc: Cursor): void => {
  icc.demand(icc.number(4) === icc.bytes.length);
  icc.zeros(4);
  icc.demand([0x02400000, 0x04400000].includes(icc.number(4)));
  icc.demand(
    /^(mntr|scnr|prtr|spac)(RGB |GRAY|CMYK)(XYZ |Lab )$/.test(icc.text(12)),
  );
  icc.zeros(12);
  icc.literal('acsp');
  icc.zeros(24);
  icc.demand(icc.number(4) <= 3);
  icc.literal('\0\0\xf6\xd6\0\x01\0\0\0\0\xd3\x2d');
  icc.zeros(48);
};

export const checkProfile = (bytes: Uint8Array): void => {
  const icc = new Cursor(bytes, profileFound);
  checkHeader(icc);
  const entries = new Map<string, { at: number; length: number }>();
  for (let left = icc.number(4); left > 0; left--) {
    const name = icc.text(4);
    icc.demand(!entries.has(name));
    entries.set(name, { at: icc.number(4), length: icc.number(4) });
  }
  // Tags lie end to end, except that two may share the very same bytes.
  const seen = new Map<number, Uint8Array>();
  for (const [name, { at, length }] of entries) {
    icc.demand(at === icc.at || seen.get(at)?.length === length);
    const data = seen.get(at) ?? icc.take(length);
    seen.set(at, data);
    checkProfileTag(name, new Cursor(data, profileFound));
  }
  icc.finish();
};
