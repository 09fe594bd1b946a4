import { mdiClose } from "@mdi/js";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useWords } from "@/i18n/words";
import { IconButton } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { useDownloadJobs } from "./downloadQueue";

export function DownloadProgress({
  canyonId,
  style,
}: {
  canyonId: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useWords();
  const { palette } = useTheme();
  const job = useDownloadJobs((jobs) => jobs[canyonId]);
  if (!job) return null;
  const percent = Math.floor((job.share ?? 0) * 100);
  const label = job.share === null ? t("library.preparing") : t("library.progress", { percent });
  return (
    <View style={[styles.row, style]}>
      <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.gauge}>
        <Text variant="labelMedium">{label}</Text>
        <View style={[styles.bar, { backgroundColor: palette.line }]}>
          <View style={[styles.bar, { backgroundColor: palette.primary, width: `${percent}%` }]} />
        </View>
      </View>
      <IconButton icon={mdiClose} label={t("library.cancel")} onPress={job.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  gauge: { flexGrow: 1, gap: 4 },
  bar: { height: 6, borderRadius: 3 },
});
