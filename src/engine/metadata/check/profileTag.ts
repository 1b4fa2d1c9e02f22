import type { Cursor } from './cursor';

const align = (tag: Cursor): void => tag.zeros(-tag.at & 3);

const typeOf = (tag: Cursor, ...allowed: string[]): string => {
  const type = tag.text(4);
  tag.demand(allowed.includes(type));
  tag.zeros(4);
  return type;
};

const curves = (tag: Cursor, count: number): void => {
  for (let left = count; left > 0; left--) {
    if (typeOf(tag, 'curv', 'para') === 'curv') {
      tag.take(2 * tag.number(4));
    } else {
      const length = [4, 12, 16, 20, 28][tag.number(2)] ?? -1;
      tag.zeros(2);
      tag.take(length);
    }
    align(tag);
  }
};

const lookupTable = (tag: Cursor, staged: string): void => {
  const type = typeOf(tag, 'mft1', 'mft2', staged);
  const inputs = tag.number(1);
  const outputs = tag.number(1);
  if (type !== staged) {
    const cells = tag.number(1) ** inputs * outputs;
    tag.zeros(1);
    tag.take(36);
    const wide = type === 'mft2';
    const before = inputs * (wide ? tag.number(2) : 256);
    const after = outputs * (wide ? tag.number(2) : 256);
    tag.take((before + cells + after) * (wide ? 2 : 1));
    return align(tag);
  }
  tag.zeros(2);
  const [device, connection] =
    type === 'mAB ' ? [inputs, outputs] : [outputs, inputs];
  const stages = [
    () => curves(tag, connection),
    () => tag.take(48),
    () => curves(tag, connection),
    () => {
      const cells = tag.take(inputs).reduce((all, side) => all * side, outputs);
      tag.zeros(16 - inputs);
      const width = tag.number(1);
      tag.zeros(3);
      tag.take(cells * width);
      align(tag);
    },
    () => curves(tag, device),
  ].map((read) => ({ read, at: tag.number(4) }));
  for (const { read, at } of stages) {
    if (at === 0) continue;
    tag.demand(at === tag.at);
    read();
  }
};

const blankLabel = (tag: Cursor): void => {
  const type = typeOf(tag, 'mluc', 'desc', 'text');
  if (type === 'mluc') {
    tag.literal('\0\0\0\x01\0\0\0\x0cenUS\0\0\0\x08\0\0\0\x1c\0n\0o\0n\0e');
  } else {
    tag.literal(type === 'desc' ? '\0\0\0\x05none' : 'none');
    tag.zeros(type === 'desc' ? 80 : 4);
  }
};

const numbers = (tag: Cursor, type: string, length: number): void => {
  typeOf(tag, type);
  tag.take(length);
};

/** Only numbers that describe colour, and labels that say nothing. */
export const checkProfileTag = (name: string, tag: Cursor): void => {
  if (name === 'desc' || name === 'cprt') blankLabel(tag);
  else if (/^([rgb]XYZ|wtpt)$/.test(name)) numbers(tag, 'XYZ ', 12);
  else if (name === 'chad') numbers(tag, 'sf32', 36);
  else if (name === 'cicp') numbers(tag, 'cicp', 4);
  else if (/^[rgbk]TRC$/.test(name)) curves(tag, 1);
  else if (/^A2B[012]$/.test(name)) lookupTable(tag, 'mAB ');
  else if (/^B2A[012]$/.test(name)) lookupTable(tag, 'mBA ');
  else tag.demand(false);
  tag.finish();
};
