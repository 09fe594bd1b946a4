import { mdiAlert, mdiCloudOffOutline, mdiInformationOutline } from "@mdi/js";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeFailure } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { readingColumn } from "./layout";
import { Text } from "./Text";
import { type Tone, useTheme } from "./theme";

type Props = {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: string;
  action?: ReactNode;
  /** A band from edge to edge, under a header, rather than a box among cards. */
  band?: boolean;
};

export function Notice({ text, title, tone = "caution", icon, action, band }: Props): ReactElement {
  const colors = useTheme().palette.tone[tone];
  const isCalm = tone === "neutral" || tone === "good" || tone === "water";
  return (
    <View
      role={isCalm ? "status" : "alert"}
      style={[{ backgroundColor: colors.background }, !band && styles.box]}
    >
      <View style={[styles.row, band && readingColumn]}>
        <Icon path={icon ?? (isCalm ? mdiInformationOutline : mdiAlert)} size={20} color={colors.text} />
        <View style={[styles.words, band && styles.bandWords]}>
          {title ? (
            <Text variant="titleSmall" style={{ color: colors.text }}>
              {title}
            </Text>
          ) : null}
          <Text variant={band ? "bodySmall" : "bodyMedium"} style={{ color: colors.text }}>
            {text}
          </Text>
        </View>
        {action}
      </View>
    </View>
  );
}

type StaleProps = { error: unknown; updatedAt: string | number | null; retrying: boolean; onRetry(): void };

/** Shown over data that could not be refreshed. */
export function StaleNotice({ error, updatedAt, retrying, onRetry }: StaleProps): ReactElement {
  const { t, dates } = useWords();
  const age = updatedAt === null ? "" : `\n${t("common.lastUpdated", { time: dates.moment(updatedAt) })}`;
  return (
    <Notice
      band
      tone="neutral"
      icon={mdiCloudOffOutline}
      text={describeFailure(error) + age}
      action={<Button mode="text" label={t("common.retry")} busy={retrying} onPress={onRetry} />}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingLeft: 16, paddingRight: 8 },
  words: { flex: 1, paddingVertical: 12 },
  bandWords: { paddingVertical: 7 },
});
