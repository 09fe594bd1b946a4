import type { Canyon } from "@canyon-topo/core";
import { mdiCheckCircle, mdiDownload, mdiUpdate } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { DownloadProgress } from "./DownloadProgress";
import { startDownload, useDownloadJobs } from "./downloadQueue";
import { downloads } from "./downloads";
import { fetchManifest } from "./fetchMap";

type Props = { canyon: Canyon; latestVersion: number; style?: StyleProp<ViewStyle> };

export function DownloadButton({ canyon, latestVersion, style }: Props): ReactElement {
  const { t, fileSize } = useWords();
  const download = downloads.use((all) => all[canyon.id]);
  const isBusy = useDownloadJobs((jobs) => Boolean(jobs[canyon.id]));
  const { data: manifest } = useQuery({
    queryKey: ["package", canyon.id, canyon.version],
    queryFn: ({ signal }) => fetchManifest(canyon.id, signal),
    enabled: !download,
  });
  const sizeBytes = useMemo(
    () => manifest && manifest.sizeBytes + JSON.stringify(canyon).length,
    [manifest, canyon],
  );
  const start = (): void => startDownload(canyon.id, canyon.name);

  if (isBusy) return <DownloadProgress canyonId={canyon.id} style={style} />;
  if (!download) {
    const label = sizeBytes
      ? t("library.downloadSize", { size: fileSize(sizeBytes) })
      : t("library.download");
    return <Button icon={mdiDownload} label={label} onPress={start} style={style} />;
  }
  if (download.version < latestVersion) {
    return (
      <Button
        mode="tonal"
        icon={mdiUpdate}
        label={t("library.updateDownload")}
        onPress={start}
        style={style}
      />
    );
  }
  const label = t(download.mapMissing ? "library.downloadedNoMap" : "library.downloaded");
  return (
    <Button icon={mdiCheckCircle} label={label} onPress={() => router.navigate("/offline")} style={style} />
  );
}
