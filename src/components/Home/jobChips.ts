import { hasUnsavedScans, unsavedItems } from '@/engine/jobs/retention';
import { illegibleResults } from '@/engine/jobs/verdict';
import { failedItems, outputsOf } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { overLimitWords } from '@/helpers/verdictWords';
import { countOf } from '@/helpers/words';
import type { ChipProps } from '../Chip';

const unsavedChip = (record: JobRecord): ChipProps | null => {
  if (hasUnsavedScans(record))
    return { tone: 'warning', icon: 'scan-outline', label: 'Scans not saved' };
  const results = outputsOf(record).length;
  const unsaved = unsavedItems(record).length;
  if (results === 0 || unsaved === 0) return null;
  return {
    label: unsaved < results ? `${unsaved} not saved yet` : 'Not saved yet',
  };
};

/** All that keeps a job from being whole, usable and saved. */
export const jobChips = (record: JobRecord): ChipProps[] => {
  const { status } = record.job;
  if (status === 'running') return [{ tone: 'accent', label: 'Running' }];
  const failed = failedItems(record).length;
  const overLimit = overLimitWords(record);
  const chips: (ChipProps | false | null)[] = [
    status === 'cancelled' && { tone: 'warning', label: 'Cancelled' },
    status === 'failed'
      ? { tone: 'danger', label: 'Failed' }
      : failed > 0 && {
          tone: 'danger',
          label: `${countOf(failed, 'file')} failed`,
        },
    overLimit !== null && { tone: 'warning', label: overLimit },
    illegibleResults(record).length > 0 && {
      tone: 'warning',
      label: 'Text too small',
    },
    unsavedChip(record),
  ];
  return chips.filter((chip) => !!chip);
};
