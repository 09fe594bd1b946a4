import { reportDrafts } from "@/features/conditions/form/reportDrafts";
import { exclusively } from "@/platform/otherTabs";
import { outbox, outboxPhotos } from "./outbox";

/** Deletes the files that neither a waiting report nor a form that was left holds. */
export function removeUnusedPhotos(): Promise<void> {
  return exclusively("outbox-photos", async () => {
    if (!outbox.isWhole() || !reportDrafts.isWhole()) return;
    const holders = [...Object.values(outbox.read()), ...Object.values(reportDrafts.read())];
    const used = new Set(holders.flatMap(({ photos }) => photos.map(({ id }) => id)));
    for (const id of await outboxPhotos.ids()) if (!used.has(id)) await outboxPhotos.remove(id);
  });
}
