import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import type { OutputFile, OutputNote } from '@/engine/model/outputFile';
import { Chip } from '../Chip';
import type { ChipProps } from '../Chip';
import { Row } from '../Row';

const noteChips: Record<OutputNote, ChipProps> = {
  alreadyOptimal: { label: 'Already optimal' },
  exactPixels: { label: 'Exact pixels kept' },
  fromHeic: { label: 'Converted from HEIC' },
  reduced: { label: 'Reduced: too large to keep whole', tone: 'warning' },
  firstFrame: { label: 'First frame only', tone: 'warning' },
  padded: { label: 'Padded to reach the minimum' },
  pngToJpeg: { label: 'Converted to JPEG' },
  fewColours: { label: 'Fewer colours' },
  textTooSmall: { label: 'Text may be unreadable', tone: 'warning' },
  whiteBackground: { label: 'White background added', tone: 'warning' },
};

const places = { gallery: 'Saved to gallery', files: 'Saved' };

export const OutputChips = ({ output }: { output: OutputFile }): ReactNode => {
  const { privacy, carried, targetMet, renamed, savedTo } = output;
  return (
    <Row wrap style={styles.chips}>
      {targetMet && (
        <Chip tone="good" icon="checkmark-outline" label="Target met" />
      )}
      {privacy !== 'off' && (
        <Chip
          tone="good"
          icon="shield-checkmark-outline"
          label="Metadata removed"
        />
      )}
      {carried.length > 0 && <Chip tone="warning" label="Metadata kept" />}
      {output.notes.map((note) => (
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
