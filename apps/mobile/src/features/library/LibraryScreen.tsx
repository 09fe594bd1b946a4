import { mdiCloudDownloadOutline, mdiUpdate } from "@mdi/js";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { CatalogueStatus } from "@/features/catalogue/CatalogueStatus";
import { type CatalogueState, isWithdrawn, useCatalogue } from "@/features/catalogue/catalogue";
import { useWords } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { List } from "@/ui/List";
import { pageContent } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Confirm } from "@/ui/Sheet";
import { Empty } from "@/ui/states";
import { DownloadCard, type Standing } from "./DownloadCard";
import { startDownload } from "./downloadQueue";
import { type Download, deleteDownload, downloads, spaceUsed } from "./downloads";

function standingOf({ canyonId, version, savedAt }: Download, catalogue: CatalogueState): Standing {
  if (isWithdrawn(catalogue, canyonId, Date.parse(savedAt))) return "withdrawn";
  return (catalogue.canyons.index.get(canyonId)?.version ?? 0) > version ? "outdated" : "current";
}

export function LibraryScreen(): ReactElement {
  const { t, fileSize } = useWords();
  const catalogue = useCatalogue();
  const all = Object.values(downloads.use()).sort((a, b) => a.name.localeCompare(b.name));
  const outdated = all.filter((download) => standingOf(download, catalogue) === "outdated");
  const [deleting, setDeleting] = useState<Download | null>(null);

  const updateAll = (): void => {
    for (const { canyonId, name } of outdated) startDownload(canyonId, name);
  };
  return (
    <Screen
      main
      title={t("library.title")}
      subtitle={
        all.length > 0 ? t("library.space", { count: all.length, size: fileSize(spaceUsed(all)) }) : null
      }
      actions={
        outdated.length > 0 && (
          <Button mode="text" icon={mdiUpdate} label={t("library.updateAll")} onPress={updateAll} />
        )
      }
    >
      <CatalogueStatus quiet={all.length === 0} />
      {all.length === 0 ? (
        <Empty icon={mdiCloudDownloadOutline} title={t("library.empty.title")} body={t("library.empty.body")}>
          <Button mode="filled" label={t("library.empty.action")} onPress={() => router.navigate("/")} />
        </Empty>
      ) : (
        <List
          data={all}
          keyExtractor={({ canyonId }) => canyonId}
          contentContainerStyle={pageContent}
          renderItem={({ item }) => (
            <DownloadCard
              download={item}
              standing={standingOf(item, catalogue)}
              onDelete={() => setDeleting(item)}
            />
          )}
        />
      )}
      {deleting && (
        <Confirm
          title={t("library.delete.title", { name: deleting.name })}
          body={t(
            standingOf(deleting, catalogue) === "withdrawn"
              ? "library.delete.forGood"
              : "library.delete.body",
          )}
          action={t("common.delete")}
          onClose={() => setDeleting(null)}
          onConfirm={() => {
            setDeleting(null);
            void attempt(() => deleteDownload(deleting.canyonId));
          }}
        />
      )}
    </Screen>
  );
}
