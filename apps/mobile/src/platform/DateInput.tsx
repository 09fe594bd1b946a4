import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { Platform, Pressable, StyleSheet, Text } from "react-native";
import type { DateInputProps } from "./DateInput.types";

// The pickers work in the phone's time zone. Noon exists there on every day, which midnight does not.
const instantOf = (date: string, time = "12:00:00"): Date => new Date(`${date}T${time}`);

function dateOf(instant: Date): string {
  const parts = [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()];
  return parts.map((part) => String(part).padStart(2, "0")).join("-");
}

/** Opens the system's calendar: a dialog on Android, in place on iOS. */
export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, onChange, min, max, text, language, look } = props;
  const [shown, setShown] = useState<Date | null>(null);
  const latestOnChange = useRef(onChange);
  latestOnChange.current = onChange;
  // Android's dialog goes back to its first date whenever a handler changes.
  const handlers = useMemo(
    () => ({
      onDismiss: () => setShown(null),
      onValueChange(_event: unknown, chosen: Date) {
        setShown(Platform.OS === "ios" ? chosen : null);
        latestOnChange.current(dateOf(chosen));
      },
    }),
    [],
  );
  function toggle(): void {
    // iOS reports no tap on the day that is already marked, so that day is taken on opening.
    if (!shown && !value && Platform.OS === "ios") onChange(dateOf(new Date()));
    setShown(shown ? null : value ? instantOf(value) : new Date());
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        aria-expanded={shown !== null}
        onPress={toggle}
        style={({ pressed }) => [styles.box, pressed && styles.pressed]}
      >
        <Text style={[styles.text, { color: look.text }]}>{text}</Text>
      </Pressable>
      {shown && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === "ios" ? "inline" : "default"}
          value={shown}
          minimumDate={min ? instantOf(min, "00:00:00") : undefined}
          maximumDate={max ? instantOf(max, "23:59:59") : undefined}
          locale={language}
          accentColor={look.accent}
          themeVariant={look.dark ? "dark" : "light"}
          {...handlers}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, justifyContent: "center", paddingHorizontal: 14 },
  pressed: { opacity: 0.5 },
  text: { fontSize: 16 },
});
