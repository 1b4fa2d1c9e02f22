'worklet';

import { findMarks, withMarks } from './marks';
import type { Runs } from './readRuns';
import { assignShades, settleColours, type Palette } from './settlePalette';
import type { Shade } from './shade';
import { splitShades } from './splitShades';

// Paper, ink and the edge between them never give way to marks, nor do most of a photo's tones.
const leastShared = { colours: 4, part: 0.75 };

interface PaletteChooser {
  /** The largest palette that there is to choose. */
  most: number;
  /** Marks take the place of other colours, and are added where too few are left. */
  choose: (colours: number, rounds: number) => Palette;
}

export const paletteChooser = (picture: Runs, most: number): PaletteChooser => {
  const { shades } = picture;
  const stages = splitShades(shades, most);
  const marks = findMarks(picture);

  const makeRoom = (
    colours: number,
    rounds: number,
    shared: number,
  ): { shared: number; all: Shade[] } => {
    const settled = settleColours(shades, stages[shared - 1] ?? [], rounds);
    const all = withMarks(settled, marks);
    const fewer = Math.max(
      leastShared.colours,
      Math.ceil(colours * leastShared.part),
      shared - (all.length - colours),
    );
    return fewer < shared ? makeRoom(colours, rounds, fewer) : { shared, all };
  };
  return {
    most: stages.length,
    choose: (colours, rounds) => {
      // Settling is slow, so the room is first made without it.
      const { shared } = makeRoom(colours, 0, Math.min(colours, stages.length));
      return assignShades(shades, makeRoom(colours, rounds, shared).all);
    },
  };
};
