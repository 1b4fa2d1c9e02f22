import { contracts, type Check } from './contracts';
import { observations, type Observation } from './observations';

export type Entry = Check | Observation;

export const sections: { port: string; checks: Entry[] }[] = [
  ...contracts,
  { port: 'By eye', checks: observations },
];
