import { bboxSchema, type Canyon, packageFileSchema, receivedCanyonSchema } from "@canyon-topo/core";
import * as z from "zod";
import { packagedReports, type ReportsCopy } from "@/features/conditions/storedReports";
import { savedRain } from "@/features/weather/storedRain";
import { files } from "@/platform/files";
import { exclusively } from "@/platform/otherTabs";
import { createCollection } from "@/storage/collection";
import { createFolder } from "@/storage/folder";
import type { Format } from "@/storage/format";

const storedMapSchema = packageFileSchema.omit({ url: true });
type StoredMap = z.infer<typeof storedMapSchema>;

const downloadSchema = z.object({
  canyonId: z.string(),
  name: z.string(),
  region: z.string().nullable(),
  version: z.int(),
  savedAt: z.iso.datetime(),
  sizeBytes: z.int(),
  /** The file that holds the canyon. Each download has its own, so that a failed update spoils nothing. */
  guideId: z.string(),
  /** What `maps` cover. Null when there are none. */
  tileRegion: bboxSchema.nullable(),
  maps: z.array(storedMapSchema),
  /** Saved without a map, or with that of an earlier version which covered another area. */
  mapMissing: z.boolean(),
  reducedDetail: z.boolean(),
  partlyCovered: z.boolean(),
});
/** An offline package. Storing this record is the one step that makes a download count. */
export type Download = z.infer<typeof downloadSchema>;

export const downloadFormat: Format<Download> = { name: "downloads", version: 1, schema: downloadSchema };
export const guideFormat: Format<Canyon> = { name: "guides", version: 1, schema: receivedCanyonSchema };

/** By canyon id. */
export const downloads = createCollection(downloadFormat);
export const guides = createFolder(guideFormat, { holdsLatest: true });

const MAPS = "maps";
/** Named by content: canyons that share an area share the file, and an open archive is never overwritten. */
export const mapPath = (sha256: string): string => `${MAPS}/${sha256}.pmtiles`;

/** Changes the library, then deletes the files that no download names: replaced ones, or those of a change that failed. */
export function changeLibrary(change: () => Promise<void> | void): Promise<void> {
  return exclusively("library", async () => {
    try {
      await change();
    } finally {
      // What cannot be deleted now is tried again at the next change or start.
      await removeUnusedFiles().catch(() => {});
    }
  });
}

async function removeUnusedFiles(): Promise<void> {
  if (!downloads.isWhole()) return;
  const kept = Object.values(downloads.read());
  const guideIds = new Set(kept.map(({ guideId }) => guideId));
  const mapPaths = new Set(kept.flatMap(({ maps }) => maps.map(({ sha256 }) => mapPath(sha256))));
  for (const folder of [guides, packagedReports]) {
    for (const id of await folder.ids()) if (!guideIds.has(id)) await folder.remove(id);
  }
  for (const id of await savedRain.ids()) if (!downloads.read()[id]) await savedRain.remove(id);
  for (const path of await files.list(MAPS)) if (!mapPaths.has(path)) await files.remove(path);
}

/** Reports are refreshed in place, with no update. Does nothing for a canyon that is not downloaded. */
export function replaceReports(canyonId: string, reports: ReportsCopy): Promise<void> {
  return exclusively("library", async () => {
    const download = downloads.read()[canyonId];
    if (download) await packagedReports.write(download.guideId, reports);
  });
}

export const deleteDownload = (canyonId: string): Promise<void> =>
  changeLibrary(() => downloads.remove(canyonId));

/** Clears up after an app that was killed during a download. */
export const tidyLibrary = (): Promise<void> => changeLibrary(() => {});

export const sizeOfMaps = (maps: readonly StoredMap[]): number =>
  maps.reduce((sum, map) => sum + map.sizeBytes, 0);

/** The bytes on the device, with a map that several canyons share counted once. */
export function spaceUsed(all: readonly Download[]): number {
  const distinct = new Map(all.flatMap(({ maps }) => maps.map((map) => [map.sha256, map] as const)));
  return all.reduce(
    (sum, { sizeBytes, maps }) => sum + sizeBytes - sizeOfMaps(maps),
    sizeOfMaps([...distinct.values()]),
  );
}
