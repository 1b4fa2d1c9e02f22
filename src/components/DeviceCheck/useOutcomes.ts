import { atom, useAtom } from 'jotai';
import { device } from '@/device';
import { runCheck, type Check, type Outcome } from './contracts';
import type { Observation } from './observations';
import type { Entry } from './sections';

export type CheckState = Outcome | { status: 'waiting' | 'running' };

interface Outcomes {
  stateOf(check: Entry): CheckState;
  busy: boolean;
  run(checks: Check[]): Promise<void>;
  judge(observation: Observation, works: boolean): void;
}

/** Outlasts the screen, which a person leaves to look at the others. */
export const outcomesAtom = atom(new Map<Entry, CheckState>());

export const useOutcomes = (): Outcomes => {
  const [states, setStates] = useAtom(outcomesAtom);
  const record = (check: Entry, state: CheckState) =>
    setStates((known) => new Map(known).set(check, state));

  return {
    stateOf: (check) => states.get(check) ?? { status: 'waiting' },
    busy: [...states.values()].some(({ status }) => status === 'running'),
    async run(checks) {
      for (const check of checks) {
        record(check, { status: 'running' });
        record(check, await runCheck(device, check));
      }
    },
    judge: (observation, works) =>
      record(
        observation,
        works
          ? { status: 'passed', figures: [] }
          : { status: 'failed', reason: 'It did not behave as described.' },
      ),
  };
};
