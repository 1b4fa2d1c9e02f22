'worklet';

import { meanOf, type Shade } from './shade';

interface Group {
  shades: Shade[];
  mean: Shade;
  widest: 'light' | 'blue' | 'red' | 'alpha';
  /** The weighted squared distance of its shades from their mean. */
  spread: number;
}

const groupOf = (shades: Shade[]): Group => {
  const mean = meanOf(shades);
  const spreads = { light: 0, blue: 0, red: 0, alpha: 0 };
  shades.forEach(({ light, blue, red, alpha, weight }) => {
    spreads.light += (light - mean.light) * (light - mean.light) * weight;
    spreads.blue += (blue - mean.blue) * (blue - mean.blue) * weight;
    spreads.red += (red - mean.red) * (red - mean.red) * weight;
    spreads.alpha += (alpha - mean.alpha) * (alpha - mean.alpha) * weight;
  });
  const widest = (['light', 'blue', 'red', 'alpha'] as const).reduce((a, b) =>
    spreads[b] > spreads[a] ? b : a,
  );
  const spread = spreads.light + spreads.blue + spreads.red + spreads.alpha;
  return { shades, mean, widest, spread: shades.length > 1 ? spread : 0 };
};

/**
 * Halves the most spread group of shades again and again. Gives the groups'
 * means at each stage: one colour, then two, up to `most` or a colour each.
 */
export const splitShades = (shades: Shade[], most: number): Shade[][] => {
  const groups = [groupOf(shades)];
  const stages = [];
  for (;;) {
    stages.push(groups.map(({ mean }) => mean));
    const worst = groups.reduce((a, b) => (b.spread > a.spread ? b : a));
    if (groups.length === most || worst.spread === 0) return stages;
    const { widest, mean } = worst;
    const halves: [Shade[], Shade[]] = [[], []];
    worst.shades.forEach((shade) =>
      halves[shade[widest] > mean[widest] ? 1 : 0].push(shade),
    );
    // Rounding can leave a mean on the very edge of its group.
    if (halves[0].length === 0 || halves[1].length === 0) {
      halves[0] = worst.shades.slice(0, 1);
      halves[1] = worst.shades.slice(1);
    }
    groups.splice(groups.indexOf(worst), 1, ...halves.map(groupOf));
  }
};
