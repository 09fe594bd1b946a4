import { mdiCheck } from "@mdi/js";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Box } from "@/platform/plain";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { FieldLabel, FieldNote } from "./TextField";
import { TOUCH_TARGET, useTheme } from "./theme";

type ChipProps = {
  label: string;
  onPress(): void;
  selected?: boolean;
  /** A "button" opens something; the others hold a state. */
  role?: "button" | "checkbox" | "radio";
  icon?: string;
  /** Shares a row's width equally with its neighbours, as the steps of a scale do. */
  fill?: boolean;
};

/** Drawn 38 dp high inside a 48 dp target. Selection shows by tick or weight as well as colour. */
export function Chip({
  label,
  onPress,
  selected = false,
  role = "checkbox",
  icon,
  fill,
}: ChipProps): ReactElement {
  const { palette } = useTheme();
  const color = selected ? palette.onSelected : palette.text;
  const shownIcon = selected && role === "checkbox" && !fill ? mdiCheck : icon;
  const look = selected
    ? { backgroundColor: palette.selected, borderColor: palette.primary }
    : { borderColor: palette.outline };
  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.target, fill && styles.fill]}
    >
      {({ pressed }) => (
        <Box style={[styles.chip, fill && styles.narrow, look, pressed && { backgroundColor: palette.line }]}>
          {shownIcon ? <Icon path={shownIcon} size={18} color={color} /> : null}
          <Text variant="labelLarge" style={[styles.label, { color, fontWeight: selected ? "700" : "400" }]}>
            {label}
          </Text>
        </Box>
      )}
    </Pressable>
  );
}

type ChoicesProps<Value> = {
  label: string;
  options: readonly Value[];
  name: (option: NoInfer<Value>) => string;
  icon?(option: Value): string;
  /** One value for a single choice, a list for several. */
  value: NoInfer<Value | null | readonly Value[]>;
  /** Gets the option that was pressed, also when it is the chosen one: the caller may then clear it. */
  onPress: (option: NoInfer<Value>) => void;
  fill?: boolean;
  help?: string;
  error?: string;
};

export function Choices<Value extends string | number | boolean>(props: ChoicesProps<Value>): ReactElement {
  const { label, options, name, icon, value, onPress, fill, help, error } = props;
  const several = Array.isArray(value);
  return (
    <View role={several ? "group" : "radiogroup"} aria-label={label}>
      <FieldLabel>{label}</FieldLabel>
      <Box style={[styles.options, fill && styles.scale]}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role={several ? "checkbox" : "radio"}
            label={name(option)}
            icon={icon?.(option)}
            fill={fill}
            selected={several ? value.includes(option) : value === option}
            onPress={() => onPress(option)}
          />
        ))}
      </Box>
      <FieldNote error={error} help={help} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: 5,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 38,
    borderWidth: 1,
    borderRadius: 10,
    paddingHorizontal: 12,
  },
  label: { flexShrink: 1, minWidth: 0 },
  fill: { flex: 1, minWidth: 0, paddingHorizontal: 2 },
  narrow: { paddingHorizontal: 0 },
  scale: { columnGap: 0, marginHorizontal: -2 },
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
