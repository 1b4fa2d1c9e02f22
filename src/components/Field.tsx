import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { fonts, radius, space, typeScale } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { Label } from './Label';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  ref?: Ref<TextInput>;
  /** Lifts the sheet around it clear of the keyboard. */
  inSheet?: boolean;
}

// The sheet's own input calls an API that react-native-web lacks.
const SheetInput: ComponentType<TextInputProps> =
  Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

export const Field = ({
  label,
  error,
  inSheet,
  ...props
}: FieldProps): ReactNode => {
  const palette = usePalette();
  const Input = inSheet ? SheetInput : TextInput;
  const look = {
    color: palette.text,
    borderColor: error ? palette.danger : palette.outline,
  };
  return (
    <View style={styles.field}>
      <Label small tone="muted">
        {label}
      </Label>
      <Input
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={palette.muted}
        returnKeyType="done"
        style={[styles.input, look]}
        {...props}
      />
      {error && (
        <Label small tone="danger" role="alert" testID="field-error">
          {error}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radius.md,
    fontFamily: fonts.regular,
    fontSize: typeScale.body,
  },
});
