import { mdiCloudOffOutline } from "@mdi/js";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { describeFailure } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { useTheme } from "./theme";

type EmptyProps = {
  icon: string;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
};

export function Empty({ icon, title, body, children }: EmptyProps): ReactElement {
  const { palette } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      <View style={[styles.disc, { backgroundColor: palette.selected }]}>
        <Icon path={icon} size={40} color={palette.onSelected} />
      </View>
      <Text variant="titleLarge" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      {body ? (
        <Text variant="bodyLarge" style={[styles.words, { color: palette.muted }]}>
          {body}
        </Text>
      ) : null}
      {children}
    </ScrollView>
  );
}

export function Loading(): ReactElement {
  const { t } = useWords();
  return (
    <View style={styles.centre}>
      <Spinner size="large" label={t("common.loading")} />
    </View>
  );
}

type FailedProps = { error: unknown; body?: string; retrying?: boolean; onRetry(): void };

/** For when there is nothing to show. Over cached data, use `StaleNotice`. */
export function Failed({ error, body, retrying, onRetry }: FailedProps): ReactElement {
  const { t } = useWords();
  return (
    <Empty icon={mdiCloudOffOutline} title={describeFailure(error)} body={body}>
      <Button mode="filled" label={t("common.retry")} busy={retrying} onPress={onRetry} />
    </Empty>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 14, padding: 32 },
  disc: { width: 80, height: 80, borderRadius: 40, alignItems: "center", justifyContent: "center" },
  words: { textAlign: "center", maxWidth: 420 },
});
