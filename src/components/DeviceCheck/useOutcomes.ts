import { useState } from 'react';
import { device } from '@/device';
import { runCheck, type Check, type Outcome } from './contracts';

export type CheckState = Outcome | { status: 'waiting' | 'running' };

interface Outcomes {
  stateOf(check: Check): CheckState;
  busy: boolean;
  run(checks: Check[]): Promise<void>;
}

export const useOutcomes = (): Outcomes => {
  const [states, setStates] = useState(new Map<Check, CheckState>());
  const record = (check: Check, state: CheckState) =>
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
  };
};
