import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import type { OutputFile, OutputNote } from '@/engine/model/outputFile';
import { Chip } from '../Chip';
import type { ChipProps } from '../Chip';
import { Row } from '../Row';
import { privacyChip } from './privacyChip';

const noteChips: Record<OutputNote, ChipProps> = {
  alreadyOptimal: { label: 'Already optimal' },
  exactPixels: { label: 'Exact pixels kept' },
  fromHeic: { label: 'Converted from HEIC' },
  pngToJpeg: { label: 'Converted to JPEG' },
  fewColours: { label: 'PNG with fewer colours' },
  padded: { label: 'Padded to reach the minimum' },
  reduced: { label: 'Reduced: too large to keep whole', tone: 'warning' },
  firstFrame: { label: 'First frame only', tone: 'warning' },
  whiteBackground: { label: 'White background added', tone: 'warning' },
  nowLossy: { label: 'No longer lossless', tone: 'warning' },
  pixelsNotKept: { label: 'Encoded again', tone: 'warning' },
  fromWebp: { label: 'Converted from WebP' },
  textTooSmall: { label: 'Text too small', tone: 'warning' },
};

const places = { gallery: 'Saved to gallery', files: 'Saved' };

interface Props {
  output: OutputFile;
  /** What its source weighed. */
  before: number;
}

export const OutputChips = ({ output, before }: Props): ReactNode => {
  const { bytes, targetMet, renamed, savedTo, notes } = output;
  const readable = !notes.includes('textTooSmall');
  // A ZIP or PDF always adds its wrapping.
  const grew = output.sourceId !== null && bytes > before * 1.01;
  return (
    <Row wrap testID="chips" style={styles.chips}>
      {targetMet && (
        <Chip
          tone={readable ? 'good' : 'muted'}
          icon="checkmark-outline"
          label="Target met"
        />
      )}
      <Chip {...privacyChip(output)} />
      {grew && <Chip tone="warning" label="Larger than the original" />}
      {notes.map((note) => (
        <Chip key={note} {...noteChips[note]} />
      ))}
      {renamed && <Chip label="Renamed" />}
      {savedTo !== 'none' && <Chip tone="accent" label={places[savedTo]} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  chips: { gap: space.xs, marginTop: space.xs },
});
