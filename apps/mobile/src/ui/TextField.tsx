import type { ReactElement, Ref } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import { Muted } from "./layout";
import { Text } from "./Text";
import { TOUCH_TARGET, useTheme } from "./theme";

type Props = Omit<TextInputProps, "style"> & {
  label: string;
  help?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

/** The label stands above the box, where large text and French cannot cut it short. */
export function TextField({ label, help, error, style, ...input }: Props): ReactElement {
  const { palette, fonts } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <FieldLabel>{label}</FieldLabel>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        selectionColor={palette.primary}
        style={[
          styles.input,
          input.multiline && { minHeight: 24 * (input.numberOfLines ?? 4) + 24, textAlignVertical: "top" },
          {
            fontFamily: fonts.bodyLarge.fontFamily,
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: error ? palette.error : palette.outline,
          },
        ]}
        {...input}
      />
      <FieldNote error={error} help={help} />
    </View>
  );
}

export function FieldLabel({ children }: { children: string }): ReactElement {
  return <Text variant="labelLarge">{children}</Text>;
}

export function FieldError({ children }: { children: string }): ReactElement {
  const { palette } = useTheme();
  return (
    <Text variant="bodySmall" role="alert" style={{ color: palette.error }}>
      {children}
    </Text>
  );
}

/** What stands under a field: its error, or else its help. */
export function FieldNote({ error, help }: { error?: string; help?: string }): ReactElement | null {
  if (error) return <FieldError>{error}</FieldError>;
  return help ? <Muted small>{help}</Muted> : null;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontSize: 16,
  },
});
