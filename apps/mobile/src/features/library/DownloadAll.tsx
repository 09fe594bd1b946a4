import type { CanyonSummary } from "@canyon-topo/core";
import { mdiDownloadMultiple } from "@mdi/js";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { pageContent } from "@/ui/layout";
import { startDownload, useDownloadJobs } from "./downloadQueue";
import { downloads } from "./downloads";

/** About 60 MB of maps: enough for a trip, and no surprise on a metered link. */
const MOST_AT_ONCE = 30;

/** Downloads a short list, such as the favourites or one region, in one go. */
export function DownloadAll({ canyons }: { canyons: readonly CanyonSummary[] }): ReactElement | null {
  const { t } = useWords();
  const held = downloads.use();
  const listed = canyons.length <= MOST_AT_ONCE ? canyons : [];
  const running = useDownloadJobs((jobs) => listed.filter(({ id }) => jobs[id]).length);
  const wanted = listed.filter(({ id }) => !held[id]);
  if (wanted.length < 2 && running === 0) return null;

  const start = (): void => {
    for (const { id, name } of wanted) startDownload(id, name);
  };
  const cancel = (): void => {
    for (const { id } of listed) useDownloadJobs.getState()[id]?.cancel();
  };
  return (
    <View style={pageContent}>
      {running > 0 ? (
        <Button label={t("library.cancelAll", { count: running })} onPress={cancel} />
      ) : (
        <Button
          icon={mdiDownloadMultiple}
          label={t("library.downloadAll", { count: wanted.length })}
          onPress={start}
        />
      )}
    </View>
  );
}
