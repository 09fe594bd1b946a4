import { type Canyon, canyonBbox, PACKAGE_MARGIN_M } from "@canyon-topo/core";
import { fetchCanyon } from "@/api/canyons";
import { Unreachable } from "@/api/failure";
import { fetchReports, packagedReports, type ReportsCopy } from "@/features/conditions/storedReports";
import { keepRain } from "@/features/weather/keepRain";
import { fetchRain } from "@/features/weather/storedRain";
import { keepAppOffline } from "@/platform/appOffline";
import { newId } from "@/platform/crypto";
import { files } from "@/platform/files";
import { changeLibrary, type Download, downloads, guides, mapPath, sizeOfMaps } from "./downloads";
import { fetchArchive, fetchManifest } from "./fetchMap";

type DownloadHooks = {
  signal: AbortSignal;
  /** From 0 to 1, once the size is known. */
  onProgress(share: number): void;
  /** `failure` is null when the server has no maps at all. */
  confirmWithoutMap(failure: unknown): Promise<boolean>;
};

type MapPart = Pick<Download, "tileRegion" | "maps" | "mapMissing" | "reducedDetail" | "partlyCovered">;
type FetchedMap = MapPart & { newFiles: Map<string, Uint8Array<ArrayBuffer>> };

const heldMaps = (): Set<string> =>
  new Set(Object.values(downloads.read()).flatMap(({ maps }) => maps.map(({ sha256 }) => sha256)));

async function fetchMap(canyon: Canyon, { signal, onProgress }: DownloadHooks): Promise<FetchedMap | null> {
  const manifest = await fetchManifest(canyon.id, signal);
  if (manifest.files.length === 0) return null;
  const held = heldMaps();
  const wanted = manifest.files.filter(({ sha256 }) => !held.has(sha256));
  const received = wanted.map(() => 0);
  const fetching = wanted.map(async (file, index) => {
    const bytes = await fetchArchive(file, signal, (count) => {
      received[index] = count;
      onProgress(received.reduce((sum, part) => sum + part) / sizeOfMaps(wanted));
    });
    return [file.sha256, bytes] as const;
  });
  return {
    newFiles: new Map(await Promise.all(fetching)),
    maps: manifest.files.map(({ url: _url, ...map }) => map),
    tileRegion: manifest.bbox,
    mapMissing: !covers(manifest.bbox, canyon),
    reducedDetail: manifest.reducedDetail,
    partlyCovered: manifest.partlyCovered ?? false,
  };
}

/** Whether a map still has the canyon well inside it. */
function covers(region: Download["tileRegion"], canyon: Canyon): boolean {
  const needed = canyonBbox(canyon, PACKAGE_MARGIN_M * 0.9);
  if (!region || !needed) return false;
  return region[0] <= needed[0] && region[1] <= needed[1] && region[2] >= needed[2] && region[3] >= needed[3];
}

/** With no new map to be had: the one already saved, if any. Null when the person would rather not save. */
async function withoutNewMap(
  canyon: Canyon,
  failure: unknown,
  hooks: DownloadHooks,
): Promise<FetchedMap | null> {
  const old = downloads.read()[canyon.id];
  const { tileRegion = null, maps = [], reducedDetail = false, partlyCovered = false } = old ?? {};
  const mapMissing = !covers(tileRegion, canyon);
  const agreedBefore = old?.mapMissing && old.version !== canyon.version;
  if (mapMissing && !agreedBefore && !(await hooks.confirmWithoutMap(failure))) return null;
  return { tileRegion, maps, reducedDetail, partlyCovered, mapMissing, newFiles: new Map() };
}

function store(
  canyon: Canyon,
  reports: ReportsCopy,
  savedAt: string,
  { newFiles, ...map }: FetchedMap,
  signal: AbortSignal,
): Promise<void> {
  return changeLibrary(async () => {
    const held = heldMaps();
    for (const { sha256 } of map.maps.filter((each) => !held.has(each.sha256))) {
      const bytes = newFiles.get(sha256);
      // It was held when the download began, and has been deleted since.
      if (!bytes) throw new Unreachable("damaged");
      await files.write(mapPath(sha256), bytes);
    }
    const guideId = newId();
    const sizeBytes =
      (await guides.write(guideId, canyon)) +
      (await packagedReports.write(guideId, reports)) +
      sizeOfMaps(map.maps);
    if (signal.aborted) return;
    const { id: canyonId, name, region, version } = canyon;
    downloads.put(canyonId, { canyonId, name, region, version, savedAt, sizeBytes, guideId, ...map });
  });
}

/**
 * Downloads or updates a canyon, and resolves to whether it was saved. Everything is fetched and verified
 * before anything is written, and the old package stays whole until the new one is.
 */
export async function downloadCanyon(canyonId: string, hooks: DownloadHooks): Promise<boolean> {
  const { signal } = hooks;
  const appKept = keepAppOffline(signal);
  // Without a token, so that only what is published is ever kept outside a session.
  const canyon = await fetchCanyon(canyonId, { signal, token: null });
  // Never waited for, so it may outlive `signal`. It is saved once both it and the guide are here.
  const rain = fetchRain(canyonId).catch(() => null);
  const reports = await fetchReports(canyonId, { signal });
  const savedAt = new Date().toISOString();
  let failure: unknown = null;
  const fetched = await fetchMap(canyon, hooks).catch((error: unknown) => {
    if (signal.aborted) throw error;
    failure = error;
    return null;
  });
  const map = fetched ?? (await withoutNewMap(canyon, failure, hooks));
  if (!map) return false;
  // A package is of no use in a browser that could not load the app to read it.
  if (!(await appKept)) throw new Unreachable();
  await store(canyon, reports, savedAt, map, signal);
  if (signal.aborted) return false;
  void rain.then((arrived) => keepRain(canyonId, arrived));
  return true;
}
