import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { ComponentType, ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  useWindowDimensions,
} from 'react-native';
import type { TextInputProps } from 'react-native';
import { fonts, radius, space, touchTarget, typeScale } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { Label } from './Label';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Marks it as wrong, where the error stands under a whole line of fields. */
  invalid?: boolean;
  /** Stands at the end of the box, as a unit does. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  /** Lifts the sheet around it clear of the keyboard. */
  inSheet?: boolean;
}

// The sheet's own input calls an API that react-native-web lacks.
const SheetInput: ComponentType<TextInputProps> =
  Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

const labelHeight = 22;
export const fieldHeight = 52;

export const FieldError = ({ message }: { message: string }): ReactNode => (
  <Label small tone="danger" role="alert" testID="field-error">
    {message}
  </Label>
);

export const Field = ({
  label,
  error,
  invalid = Boolean(error),
  trailing,
  inSheet,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: FieldProps): ReactNode => {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const Input = inSheet ? SheetInput : TextInput;
  const [focused, setFocused] = useState(false);
  // Android would select again at the next layout, and the second key replace the first.
  const selects = selectTextOnFocus && !(focused && Platform.OS === 'android');
  const look = {
    color: palette.text,
    borderColor: invalid ? palette.danger : palette.outline,
    paddingTop: labelHeight * fontScale,
    paddingRight: trailing ? (touchTarget - space.md) * fontScale : space.sm,
  };
  return (
    <View style={styles.field}>
      <View>
        <Input
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={palette.muted}
          returnKeyType="done"
          selectTextOnFocus={selects}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, look]}
          {...props}
        />
        <View aria-hidden style={styles.label}>
          <Label small tone={invalid ? 'danger' : 'muted'} numberOfLines={1}>
            {label}
          </Label>
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
};

const inset = 10;

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: fieldHeight,
    paddingLeft: inset,
    paddingBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
    fontFamily: fonts.medium,
    fontSize: typeScale.body,
  },
  label: {
    position: 'absolute',
    top: space.xs,
    left: inset + 1,
    right: space.xs,
    pointerEvents: 'none',
  },
  trailing: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
});
