import type { Encoded } from '../compress/encoded';
import type { Goal } from '../compress/search';
import type { YieldToUi } from '../pacer';

export interface RenderHooks {
  /** Called before each encode; it throws to cancel. */
  onPass(): void;
  yieldToUi: YieldToUi;
}

/** Encodes pixels that are already loaded, as often as it is asked. */
export type Search = (goal: Goal) => Promise<Encoded>;
