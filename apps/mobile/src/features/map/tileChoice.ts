import { ARCHIVE_KINDS, type Bbox, type TileSources } from "@canyon-topo/core";
import { type MapCamera, type Size, type TileSet, visibleBbox } from "@canyon-topo/core/mapStyle";
import { absoluteUrl } from "@/api/transfer";
import { type Download, mapPath } from "@/features/library/downloads";
import { archiveUrl } from "@/platform/mapFiles";

/** Which downloaded canyon's map is drawn, and whether the server's lies beneath it. */
export type TileChoice = { canyonId: string | null; withServer: boolean };

/** The share of `view` that lies in `region`. */
function shareIn([west, south, east, north]: Bbox, view: Bbox): number {
  const across = Math.max(0, Math.min(east, view[2]) - Math.max(west, view[0])) / (view[2] - view[0]);
  const up = Math.max(0, Math.min(north, view[3]) - Math.max(south, view[1])) / (view[3] - view[1]);
  return across * up;
}

/**
 * The download that covers most of the view, and the server only once the view has left it.
 * A change makes the phone's map load its style again, so a choice stands for as long as it serves.
 */
export function chooseTiles(
  before: TileChoice,
  downloads: readonly Download[],
  camera: MapCamera,
  size: Size,
): TileChoice {
  const view = visibleBbox(camera, size);
  const cover = ({ tileRegion, maps }: Download): number =>
    tileRegion && maps.some(({ minZoom, kind }) => kind === "vector" && minZoom <= camera.zoom)
      ? shareIn(tileRegion, view)
      : 0;
  let best = downloads.find(({ canyonId }) => canyonId === before.canyonId);
  for (const download of downloads) if (cover(download) > (best ? cover(best) : 0)) best = download;
  const canyonId = best?.canyonId ?? null;
  const withServer = before.withServer || !best || cover(best) < 1;
  return canyonId === before.canyonId && withServer === before.withServer ? before : { canyonId, withServer };
}

export function serverTiles(sources: TileSources): TileSet {
  const set: TileSet = { name: "server" };
  for (const kind of ARCHIVE_KINDS) {
    const source = sources[kind];
    if (source)
      set[kind] = { tiles: [absoluteUrl(source.url)], minzoom: source.minZoom, maxzoom: source.maxZoom };
  }
  return set;
}

export function packageTiles(maps: Download["maps"]): TileSet {
  const set: TileSet = { name: "package" };
  for (const { kind, sha256 } of maps) set[kind] = { url: archiveUrl(mapPath(sha256)) };
  return set;
}
