'worklet';

import { meanOf, type Shade } from './shade';

export interface Palette {
  colours: Shade[];
  /** For each of the picture's shades, the place of its colour. */
  places: Uint8Array;
  /** The weighted squared distance of all pixels from their colours. */
  error: number;
}

// A background must come out exactly, not as the mean of what lies near it.
const dominantShare = 0.3;
// In a small palette, a letter's grey edge must not borrow a button's hue, nor a
// red letter's edge a grey.
const hueLoyalty = { upToColours: 24, factor: 9 };

/** Colours are sorted by lightness, so the search ends once that alone is too far. */
export const assignShades = (shades: Shade[], unsorted: Shade[]): Palette => {
  const colours = unsorted.slice().sort((a, b) => a.light - b.light);
  const starts = new Uint16Array(257);
  for (let level = 0, place = 0; level < starts.length; level++) {
    while ((colours[place]?.light ?? Infinity) < level) place++;
    starts[level] = place;
  }
  const places = new Uint8Array(shades.length);
  const hueWeight =
    colours.length <= hueLoyalty.upToColours ? hueLoyalty.factor : 1;
  let error = 0;
  shades.forEach(({ light, blue, red, alpha, weight }, id) => {
    const start = starts[light | 0] ?? 0;
    let least = Infinity;
    for (let step = 1; step >= -1; step -= 2) {
      for (let place = step > 0 ? start : start - 1; ; place += step) {
        const colour = colours[place];
        if (!colour) break;
        const l = colour.light - light;
        if (l * l >= least && l * step > 0) break;
        const b = colour.blue - blue;
        const r = colour.red - red;
        const a = colour.alpha - alpha;
        const distance = l * l + (b * b + r * r) * hueWeight + a * a;
        if (distance >= least) continue;
        least = distance;
        places[id] = place;
      }
    }
    error += least * weight;
  });
  return { colours, places, error };
};

const centreOf = (members: Shade[]): Shade => {
  const mean = meanOf(members);
  const heaviest = members.reduce((a, b) => (b.weight > a.weight ? b : a));
  return heaviest.weight > mean.weight * dominantShare ? heaviest : mean;
};

/** Moves each colour to the centre of the shades nearest to it, `rounds` times. */
export const settleColours = (
  shades: Shade[],
  colours: Shade[],
  rounds: number,
): Shade[] => {
  let settled = colours;
  for (let round = 0; round < rounds; round++) {
    const groups = settled.map((): Shade[] => []);
    assignShades(shades, settled).places.forEach((place, id) => {
      const shade = shades[id];
      if (shade) groups[place]?.push(shade);
    });
    settled = groups.filter((members) => members.length > 0).map(centreOf);
  }
  return settled;
};
