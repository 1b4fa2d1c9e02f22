import type { OutputFile } from '@/engine/model/outputFile';
import type { ChipProps } from '../Chip';
import { namedKinds } from './namedKinds';

/** Says what is inside the file, whatever was asked for. */
export const privacyChip = ({ privacy, carried }: OutputFile): ChipProps => {
  const icon = 'shield-checkmark-outline';
  if (privacy !== 'off') {
    const rest = carried.includes('date') ? ', date kept' : '';
    return { tone: 'good', icon, label: `Metadata removed${rest}` };
  }
  return carried.length > 0
    ? { tone: 'warning', label: `${namedKinds(carried)} kept` }
    : { label: 'No metadata to keep' };
};
