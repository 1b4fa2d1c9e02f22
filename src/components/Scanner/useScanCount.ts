import { useAtomValue } from 'jotai';
import { draftAtom } from '@/atoms/draft';
import { limits } from '@/engine/limits';

/** The selection's scanned pages, and whether it can take no more. */
export const useScanCount = (): { count: number; isFull: boolean } => {
  const { items = [], arriving = 0 } = useAtomValue(draftAtom) ?? {};
  return {
    count: items.filter(({ kind }) => kind === 'scan').length,
    isFull: items.length + arriving >= limits.pdfPages,
  };
};
