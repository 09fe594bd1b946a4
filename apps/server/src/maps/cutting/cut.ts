import { type Bbox, packageFileSchema, packageManifestSchema } from "@canyon-topo/core";
import * as z from "zod";
import type { DiskCache } from "../diskCache";
import { fingerprint } from "../fingerprint";
import { SourceFailure } from "../sources/source";
import { MAP_FORMAT_VERSION, type TileEdition, type TileSet, TOP_ZOOM } from "../tiles/tileSets";
import type { TileStore } from "../tiles/tileStore";
import { planPackage } from "./plan";
import { writeArchive } from "./writeArchive";

/** The archives of one area, as the cache records them. Canyons with the same area share them. */
export const cutSchema = packageManifestSchema.pick({ reducedDetail: true, partlyCovered: true }).extend({
  formatVersion: z.literal(MAP_FORMAT_VERSION),
  stamp: z.string(),
  files: z.array(packageFileSchema.omit({ url: true })),
});
export type Cut = z.infer<typeof cutSchema>;

type OpenSets = { stamp: string; opened: { set: TileSet; edition: TileEdition }[] };

export const archiveName = (sha256: string): string => `${sha256}.pmtiles`;

/** Asks every source what it holds right now. */
export async function openSets(sets: TileSet[]): Promise<OpenSets> {
  const opened = await Promise.all(sets.map(async (set) => ({ set, edition: await set.open(0) })));
  return { stamp: fingerprint(...opened.map(({ edition }) => edition.stamp)), opened };
}

function covers([west, south, east, north]: Bbox, area: Bbox): boolean {
  return west <= area[0] && south <= area[1] && east >= area[2] && north >= area[3];
}

function overlaps([west, south, east, north]: Bbox, area: Bbox): boolean {
  return west < area[2] && south < area[3] && east > area[0] && north > area[1];
}

/** Cuts every tile from one edition of the sources, or fails. Nothing of this server goes into the bytes. */
export async function cutArea(
  bbox: Bbox,
  { sets, tiles, cache }: { sets: TileSet[]; tiles: TileStore; cache: DiskCache },
): Promise<Cut> {
  const { stamp, opened } = await openSets(sets);
  const { zooms, reducedDetail } = planPackage(bbox);
  const files: Cut["files"] = [];
  for (const { set, edition } of opened) {
    if (!zooms || !edition.bounds.some((bounds) => overlaps(bounds, bbox))) continue;
    const { kind } = set;
    const maxZoom = Math.min(zooms[kind].maxZoom, edition.maxZoom);
    const minZoom = Math.min(Math.max(zooms[kind].minZoom, edition.minZoom), maxZoom);
    const { sha256, sizeBytes, tileCount } = await cache.add(async (path) => {
      const written = await writeArchive(path, {
        kind,
        bbox,
        minZoom,
        maxZoom,
        metadata: {
          formatVersion: MAP_FORMAT_VERSION,
          attribution: edition.credits.join(" · "),
          ...(kind === "terrain" ? { encoding: "terrarium" } : { vector_layers: edition.layers }),
        },
        tile: async (address) => (await tiles.ofEdition(set, edition, address)).data,
      });
      return { ...written, name: archiveName(written.sha256) };
    });
    if (tileCount > 0) files.push({ kind, sha256, sizeBytes, minZoom, maxZoom });
  }
  // On a host that marks no reply with its edition, only the archive's head shows a change.
  if ((await openSets(sets)).stamp !== stamp)
    throw new SourceFailure("BASEMAP or TERRAIN", "it was replaced during a cut");
  const partlyCovered =
    files.length > 0 && opened.some(({ edition }) => edition.bounds.some((bounds) => !covers(bounds, bbox)));
  const stopsShort = files.some(({ kind, maxZoom }) => kind === "vector" && maxZoom < TOP_ZOOM.vector);
  return {
    formatVersion: MAP_FORMAT_VERSION,
    stamp,
    files,
    reducedDetail: reducedDetail || stopsShort,
    partlyCovered,
  };
}
