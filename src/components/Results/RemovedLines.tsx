import type { ReactNode } from 'react';
import { device } from '@/device';
import { hasSpareBytes, leftBehind } from '@/engine/metadata';
import type { Finding } from '@/engine/metadata';
import type { SourceImage } from '@/engine/model/sourceItem';
import { createPacer } from '@/engine/pacer';
import { useLoaded } from '@/hooks/useLoaded';
import { IconLine } from '../IconLine';
import { Label } from '../Label';
import { findingWords, spareBytesWords } from './detailWords';
import { useFindings } from './useFindings';

// Loaded apart, since it walks the whole picture.
const spareBytesAt = async (path: string): Promise<boolean> =>
  hasSpareBytes(
    await device.files.read(path),
    createPacer(new AbortController().signal),
  );

interface Props {
  item: SourceImage;
  /** What the saved file still tells. */
  carried: Finding[];
}

export const RemovedLines = ({ item, carried }: Props): ReactNode => {
  const { found, failed } = useFindings(item);
  const spare = useLoaded(spareBytesAt, item.uri);
  if (failed) {
    return (
      <Label tone="muted">
        The app no longer has its copy of the original, so it cannot list this.
      </Label>
    );
  }
  const removed = leftBehind(found ?? [], carried);
  const isRead = found && (spare.failed ?? spare.value !== undefined);
  return (
    <>
      {removed.map(({ kind, value }) => (
        <IconLine key={kind} {...findingWords[kind]} detail={value} />
      ))}
      {spare.value && <IconLine {...spareBytesWords} />}
      {removed.length === 0 && !spare.value && (
        <Label tone="muted">
          {isRead
            ? `Nothing ${carried.length > 0 ? 'else ' : ''}was found in the copy that the picker gave. Your original may hold more.`
            : 'Reading…'}
        </Label>
      )}
    </>
  );
};
