import type { OutputFile } from '@/engine/model/outputFile';
import type { ChipProps } from '../Chip';

const named = ['location', 'date', 'camera', 'author'] as const;

/** Says what is inside the file, whatever was asked for. */
export const privacyChip = ({ privacy, carried }: OutputFile): ChipProps => {
  const icon = 'shield-checkmark-outline';
  if (privacy !== 'off') {
    const rest = carried.includes('date') ? ', date kept' : '';
    return { tone: 'good', icon, label: `Metadata removed${rest}` };
  }
  if (carried.length === 0) return { label: 'No metadata to keep' };
  const kinds: string[] = named.filter((kind) => carried.includes(kind));
  const last = kinds.pop() ?? 'metadata';
  const list = kinds.length > 0 ? `${kinds.join(', ')} and ${last}` : last;
  return {
    tone: 'warning',
    label: `${list.charAt(0).toUpperCase()}${list.slice(1)} kept`,
  };
};
