import type { ReactNode } from 'react';
import { leftBehind } from '@/engine/metadata';
import type { Finding } from '@/engine/metadata';
import type { PrivacyLevel } from '@/engine/model/privacy';
import type { SourceImage } from '@/engine/model/sourceItem';
import { Label } from '../Label';
import { namedKinds } from './namedKinds';
import { RemovedLines } from './RemovedLines';
import { useFindings } from './useFindings';

interface Props {
  item: SourceImage;
  /** Clean never has privacy off. */
  privacy: PrivacyLevel;
}

const toBeKept = ({ item: { takenAt }, privacy }: Props): Finding[] =>
  privacy !== 'full' && takenAt ? [{ kind: 'date', value: takenAt }] : [];

/** What Clean will take out of this photo, a line for each kind. */
export const FoundLines = (props: Props): ReactNode => (
  <RemovedLines
    key={props.item.uri}
    item={props.item}
    carried={toBeKept(props)}
  />
);

const summaryOf = (found: Finding[], kept: Finding[]): string => {
  const going = leftBehind(found, kept).map(({ kind }) => kind);
  if (going.length > 0) return `${namedKinds(going, 3)} will be removed`;
  return kept.length > 0
    ? 'Only the date was found, and it stays'
    : 'No metadata was found';
};

/** The same in one line. */
export const FoundSummary = (props: Props): ReactNode => {
  const { found, failed } = useFindings(props.item);
  if (failed) return null;
  return (
    <Label small tone={found ? 'text' : 'muted'} testID="found-metadata">
      {found ? summaryOf(found, toBeKept(props)) : 'Reading…'}
    </Label>
  );
};
