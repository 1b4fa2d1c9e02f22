/** How the dimensions may give way to a limit. */
export type Sizing = 'auto' | 'steps' | 'fixed';

/** Outside Auto, a picture shrinks by this factor, at most so many times. */
export const shrinking = { factor: 0.85, steps: 5 };

export const leastScales: Record<Sizing, number> = {
  auto: 0,
  steps: shrinking.factor ** shrinking.steps,
  fixed: 1,
};
