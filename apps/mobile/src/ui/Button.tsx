import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Box } from "@/platform/plain";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { TOUCH_TARGET, useTheme } from "./theme";

type ButtonProps = {
  label: string;
  onPress(): void;
  mode?: "filled" | "tonal" | "outlined" | "text";
  icon?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, when the label alone does not say what is acted on. */
  description?: string;
  style?: StyleProp<ViewStyle>;
};

/** Paper's own button is 40 dp high and cuts a long label short; this one is 48 dp and wraps. */
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, mode = "outlined", icon, danger, busy, disabled, description, style } = props;
  const { palette, colors } = useTheme();
  const accent = danger ? palette.error : palette.primary;
  const look = {
    filled: { backgroundColor: accent, color: danger ? colors.onError : palette.onPrimary },
    tonal: { backgroundColor: palette.selected, color: palette.onSelected },
    outlined: { borderColor: danger ? accent : palette.outline, color: accent },
    text: { color: accent },
  }[mode];
  const { color, ...box } = look;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={description}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, box, disabled && styles.disabled, style]}
    >
      <Box style={[styles.content, mode === "text" && styles.tight]}>
        {busy ? <Spinner color={color} /> : icon && <Icon path={icon} size={20} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </Box>
    </TouchableRipple>
  );
}

type IconButtonProps = {
  icon: string;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({ icon, label, onPress, color, disabled, style }: IconButtonProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.round, disabled && styles.disabled, style]}
    >
      <Icon path={icon} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: "transparent",
    justifyContent: "center",
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  tight: { paddingHorizontal: 12 },
  label: { flexShrink: 1, minWidth: 0, textAlign: "center" },
  disabled: { opacity: 0.4 },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
