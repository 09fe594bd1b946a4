import { type TileSources, tileSourcesSchema } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import { request } from "@/api/request";
import type { Format } from "@/storage/format";
import { createRecord } from "@/storage/record";

export const tileSourcesFormat: Format<TileSources> = {
  name: "tile-sources",
  version: 1,
  schema: tileSourcesSchema.omit({ bounds: true }),
};

// Stored, because the tiles that were viewed can be found again offline only at the same addresses.
const stored = createRecord(tileSourcesFormat, { version: 0, vector: null, terrain: null, attribution: "" });

export async function fetchTileSources(): Promise<TileSources> {
  const sources = await request("/tiles", tileSourcesSchema, { token: null });
  try {
    stored.update(tileSourcesFormat.schema.parse(sources));
  } catch {
    // A full disk must not keep the map from showing now.
  }
  return sources;
}

/** What the server can draw: as last known at once, and as it is when the server answers. */
export function useTileSources(): TileSources {
  const lastKnown = stored.use();
  const { data } = useQuery({
    queryKey: ["tile-sources"],
    queryFn: fetchTileSources,
    staleTime: 600_000,
    meta: { isPublic: true },
  });
  return data ?? lastKnown;
}
