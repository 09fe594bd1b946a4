import { mdiAccountGroupOutline, mdiUpdate, mdiWeatherPouring } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { settings } from "@/storage/settings";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

const POINTS = [
  ["outdated", mdiUpdate],
  ["check", mdiWeatherPouring],
  ["judge", mdiAccountGroupOutline],
] as const;

/** Shown over whichever screen the app first opens at, until it is accepted. */
export function SafetyNotice(): ReactElement | null {
  const { t } = useWords();
  const { palette } = useTheme();
  const wasRead = settings.use(({ safetyNoticeRead }) => safetyNoticeRead);
  // A full disk must not keep someone from the topo that they downloaded.
  const [accepted, setAccepted] = useState(false);
  if (wasRead || accepted) return null;

  const accept = (): void => {
    setAccepted(true);
    void attempt(() => settings.update({ safetyNoticeRead: true }));
  };
  return (
    <Sheet
      title={t("common.safety.title")}
      footer={<Button mode="filled" label={t("common.safety.accept")} onPress={accept} style={styles.grow} />}
    >
      {POINTS.map(([point, icon]) => (
        <View key={point} style={styles.point}>
          <Icon path={icon} color={palette.primary} />
          <Text variant="bodyLarge" style={styles.grow}>
            {t(`common.safety.${point}`)}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: "row", gap: 14 }, grow: { flex: 1 } });
