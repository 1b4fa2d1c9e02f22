import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { fonts, space, typeScale } from '@/constants';
import { itemLabel } from '@/engine/model/lookups';
import type { SourceItem } from '@/engine/model/sourceItem';
import { usePalette } from '@/hooks/usePalette';
import { Heading } from '../Heading';
import { Label } from '../Label';
import { Row } from '../Row';
import { Thumbnail } from '../Thumbnail';

interface Props {
  item: SourceItem;
  /** Undefined until it is read, and null where its file is gone. */
  text: string | null | undefined;
  error: string | null;
  coming: boolean;
}

// iOS lets part of a text be selected only in a text field.
const Selectable = ({ text }: { text: string }): ReactNode => {
  const palette = usePalette();
  return Platform.OS === 'ios' ? (
    <TextInput
      testID="text"
      multiline
      readOnly
      scrollEnabled={false}
      value={text}
      style={[styles.field, { color: palette.text }]}
    />
  ) : (
    <Label testID="text" selectable>
      {text}
    </Label>
  );
};

const Body = ({ text, error, coming }: Props): ReactNode => {
  if (text) return <Selectable text={text} />;
  if (text === '') return <Label tone="muted">No text found</Label>;
  if (text === undefined && coming && !error) {
    return <Label tone="muted">Reading…</Label>;
  }
  const gone = 'The system removed this text to free space.';
  return (
    <Label testID="reason" tone={error ? 'danger' : 'muted'}>
      {error ?? (text === null ? gone : 'Not processed')}
    </Label>
  );
};

export const PageText = (props: Props): ReactNode => (
  <View testID={`page-${props.item.order}`} style={styles.page}>
    <Row style={styles.title}>
      <Thumbnail item={props.item} width={44} />
      <View style={styles.words}>
        <Heading>Page {props.item.order + 1}</Heading>
        <Label small tone="muted" numberOfLines={1}>
          {itemLabel(props.item)}
        </Label>
      </View>
    </Row>
    <Body {...props} />
  </View>
);

const styles = StyleSheet.create({
  page: { gap: space.sm },
  title: { gap: 12 },
  words: { flex: 1 },
  field: { fontFamily: fonts.regular, fontSize: typeScale.body },
});
