import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import type { OutputFile } from '@/engine/model/outputFile';
import { countOf } from '@/helpers/words';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { noteChips } from './noteChips';
import { privacyChip } from './privacyChip';

const places = {
  gallery: 'Saved to gallery',
  files: 'Saved',
  both: 'Saved to gallery and folder',
};

interface Props {
  output: OutputFile;
  /** What its source weighed. */
  before: number;
}

export const OutputChips = ({ output, before }: Props): ReactNode => {
  const { bytes, targetMet, renamed, savedTo, notes, covered } = output;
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
      {covered > 0 && (
        <Chip
          tone="good"
          icon="eye-off-outline"
          label={`${countOf(covered, 'part')} covered`}
        />
      )}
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
