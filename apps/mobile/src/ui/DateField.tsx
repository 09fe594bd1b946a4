import { mdiClose } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { DateInput } from "@/platform/DateInput";
import { IconButton } from "./Button";
import { FieldLabel, FieldNote } from "./TextField";
import { useTheme } from "./theme";

type Props = {
  label: string;
  /** YYYY-MM-DD, or "" for none. A browser lets any date be typed, so check it. */
  value: string;
  onChange(date: string): void;
  min?: string;
  max?: string;
  /** Offers to clear the date. */
  optional?: boolean;
  help?: string;
  error?: string;
};

export function DateField({ optional, help, error, ...input }: Props): ReactElement {
  const { t, dates, language } = useWords();
  const { palette, dark, fonts } = useTheme();
  const { label, value, onChange } = input;
  const borderColor = error ? palette.error : palette.outline;
  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.row}>
        <View style={[styles.box, { backgroundColor: palette.card, borderColor }]}>
          <DateInput
            {...input}
            invalid={Boolean(error)}
            text={Number.isNaN(Date.parse(value)) ? t("common.date.choose") : dates.day(value)}
            language={language}
            look={{
              dark,
              text: palette.text,
              accent: palette.primary,
              fontFamily: fonts.bodyLarge.fontFamily,
            }}
          />
        </View>
        {optional && value ? (
          <IconButton icon={mdiClose} label={t("common.date.clear")} onPress={() => onChange("")} />
        ) : null}
      </View>
      <FieldNote error={error} help={help} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: "row", alignItems: "flex-start" },
  box: { flex: 1, borderWidth: 1, borderRadius: 10 },
});
