import { mdiDeleteOutline, mdiMapOutline, mdiUpdate } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useWords } from "@/i18n/words";
import { Button, IconButton } from "@/ui/Button";
import { Card, Muted, Row } from "@/ui/layout";
import { toScreen } from "@/ui/links";
import { Tag } from "@/ui/Tag";
import { Text } from "@/ui/Text";
import { DownloadProgress } from "./DownloadProgress";
import { startDownload, useDownloadJobs } from "./downloadQueue";
import type { Download } from "./downloads";

export type Standing = "current" | "outdated" | "withdrawn";

type Props = { download: Download; standing: Standing; onDelete(): void };

export function DownloadCard({ download, standing, onDelete }: Props): ReactElement {
  const { t, dates, fileSize } = useWords();
  const { canyonId, name, region, mapMissing } = download;
  const isBusy = useDownloadJobs((jobs) => Boolean(jobs[canyonId]));
  const start = (): void => startDownload(canyonId, name);
  const hasTags = standing !== "current" || mapMissing || download.reducedDetail || download.partlyCovered;
  return (
    <Card>
      <View style={styles.top}>
        <TouchableRipple {...toScreen(`/canyon/${canyonId}`)} style={styles.link}>
          <View>
            <Text variant="titleMedium">{name}</Text>
            {region ? <Muted small>{region}</Muted> : null}
            <Muted small>
              {t("library.savedAt", {
                size: fileSize(download.sizeBytes),
                time: dates.moment(download.savedAt),
              })}
            </Muted>
          </View>
        </TouchableRipple>
        <IconButton
          icon={mdiDeleteOutline}
          label={t("library.delete.action", { name })}
          disabled={isBusy}
          onPress={onDelete}
        />
      </View>
      {hasTags && (
        <Row>
          {standing === "outdated" && (
            <Tag tone="caution" icon={mdiUpdate} label={t("library.updateAvailable")} />
          )}
          {standing === "withdrawn" && <Tag tone="danger" label={t("library.withdrawn")} />}
          {mapMissing && (
            <Tag
              icon={mdiMapOutline}
              label={t(download.maps.length > 0 ? "library.oldMap" : "library.withoutMap")}
            />
          )}
          {download.partlyCovered && (
            <Tag tone="caution" icon={mdiMapOutline} label={t("library.partlyCovered")} />
          )}
          {download.reducedDetail && <Tag icon={mdiMapOutline} label={t("library.reducedDetail")} />}
        </Row>
      )}
      <DownloadProgress canyonId={canyonId} />
      {!isBusy && standing === "outdated" && (
        <Button mode="tonal" label={t("library.update")} onPress={start} />
      )}
      {!isBusy && standing === "current" && mapMissing && (
        <Button label={t("library.getMap")} onPress={start} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "flex-start", marginRight: -8 },
  link: { flex: 1, minHeight: 48 },
});
