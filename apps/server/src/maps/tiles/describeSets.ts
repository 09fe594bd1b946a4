import { API_VERSION, type ArchiveKind, type TileSources } from "@canyon-topo/core";
import { within } from "../../waiting/within";
import { type TileEdition, type TileSet, TOP_ZOOM } from "./tileSets";
import { SOURCE_MAX_AGE_MS } from "./tileStore";

const FIRST_LOOK_MS = 500;
const WIDEST_EXTRACT_DEGREES = 180;

/** What the default sources would say, for as long as a source has not answered. */
const PRESUMED_CREDITS: Record<ArchiveKind, string[]> = {
  vector: ["© OpenStreetMap", "Protomaps"],
  terrain: ["© Mapterhorn"],
};

/** Describes the tile sets as they were last seen. Only the very first callers wait for the sources, and briefly. */
export function describeSets(sets: TileSet[], warn: (error: unknown) => void): () => Promise<TileSources> {
  const seen = new Map<ArchiveKind, TileEdition>();
  let firstLook: Promise<unknown> | undefined;

  function describe(kind: ArchiveKind): TileSources["vector"] {
    if (!sets.some((set) => set.kind === kind)) return null;
    const { minZoom = 0, maxZoom = TOP_ZOOM[kind] } = seen.get(kind) ?? {};
    return { url: `/tiles/${kind}/{z}/{x}/{y}`, minZoom, maxZoom };
  }

  return async () => {
    const looks = sets.map(({ kind, open }) =>
      open(SOURCE_MAX_AGE_MS).then((edition) => seen.set(kind, edition), warn),
    );
    firstLook ??= within(FIRST_LOOK_MS, Promise.all(looks));
    await firstLook;
    const credits = sets.flatMap(({ kind }) => seen.get(kind)?.credits ?? PRESUMED_CREDITS[kind]);
    const [bounds] = seen.get("vector")?.bounds ?? [];
    return {
      version: API_VERSION,
      vector: describe("vector"),
      terrain: describe("terrain"),
      attribution: [...new Set(credits)].join(" · "),
      ...(bounds && bounds[2] - bounds[0] < WIDEST_EXTRACT_DEGREES && { bounds }),
    };
  };
}
