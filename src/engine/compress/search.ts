import { boundSize } from '../picture';
import type { Size } from '../picture';
import { fitByAuto } from './fitByAuto';
import { fitBySteps } from './fitBySteps';
import { fitPhoto } from './fitPhoto';
import type { Target } from './fitQuality';
import type { PassEncoder } from './passEncoder';
import type { Encode, Pass } from './seek';
import { shrinking } from './sizing';
import type { Sizing } from './sizing';
import type { ByteWindow } from './window';

export interface WindowGoal {
  window: ByteWindow;
  sizing: Sizing;
}

export type Goal = { quality: number } | WindowGoal;

export interface SearchSpace extends Pick<
  Target,
  'hasQuality' | 'autoQuality'
> {
  /** The size that is asked for, and the most of it that the loaded pixels fill. */
  picture: Size;
  largest: Size;
  /** The longest side that is expected to fill a window. */
  affordableSide(window: ByteWindow): number;
  splitsAmple: boolean;
  /** Called before each encode; it throws to cancel. */
  onPass(): void;
}

const fit = async (
  encode: Encode,
  goal: Goal,
  space: SearchSpace,
): Promise<Pass> => {
  const { picture, largest, hasQuality, autoQuality } = space;
  if ('quality' in goal) return encode(picture, goal.quality);
  const { window, sizing } = goal;
  const target = { window, encode, hasQuality };
  const affordable = space.affordableSide(window);
  if (sizing !== 'auto') {
    const steps = sizing === 'steps' ? shrinking.steps : 0;
    return fitBySteps(target, picture, steps, affordable);
  }
  if (space.splitsAmple) return fitPhoto(target, space, affordable);
  const guess = boundSize(picture, affordable);
  return fitByAuto({ ...target, autoQuality }, { picture, largest, guess });
};

/** The one choice of search, for every encoder. It releases the encoder. */
export const search = (
  encoder: PassEncoder,
  goal: Goal,
  space: SearchSpace,
): Promise<Pass> => {
  const encode: Encode = (...pass) => {
    space.onPass();
    return encoder.encode(...pass);
  };
  return fit(encode, goal, space).finally(encoder.release);
};
