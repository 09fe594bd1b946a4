import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { FieldError, FieldLabel } from "@/ui/TextField";
import { type Tone, useTheme } from "@/ui/theme";

type Props<Value extends string> = {
  label: string;
  options: readonly Value[];
  value: Value | null;
  name(option: Value): string;
  figure(option: Value, color: string): ReactNode;
  tones: Record<Value, Tone>;
  onPress(option: Value): void;
  error?: string;
};

/** One choice among a few, large enough for a cold, wet thumb. */
export function Tiles<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, name, figure, tones, onPress, error } = props;
  const { palette } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.tiles}>
        {options.map((option) => {
          const isChosen = option === value;
          const { background, text: color } = isChosen
            ? palette.tone[tones[option]]
            : { background: palette.card, text: palette.text };
          const borderColor = isChosen ? color : error ? palette.error : palette.outline;
          return (
            <Pressable
              key={option}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onPress(option)}
              style={({ pressed }) => [
                styles.tile,
                isChosen && styles.chosen,
                { borderColor, backgroundColor: pressed ? palette.line : background },
              ]}
            >
              {figure(option, color)}
              <Text variant="labelLarge" style={{ color, fontWeight: isChosen ? "700" : "400" }}>
                {name(option)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: 100,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: 6,
    borderWidth: 1,
    borderRadius: 12,
  },
  chosen: { borderWidth: 3, padding: 4 },
});
