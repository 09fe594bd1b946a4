import {
  MAP_COLOURS,
  type MapCamera,
  type Overlay,
  outdoorStyle,
  overlays,
  type Size,
} from "@canyon-topo/core/mapStyle";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { downloads } from "@/features/library/downloads";
import { useWords } from "@/i18n/words";
import { installFont } from "@/platform/mapFiles";
import { useTheme } from "@/ui/theme";
import { chooseTiles, packageTiles, serverTiles, type TileChoice } from "./tileChoice";
import { useTileSources } from "./tileSources";

/** For a package on a device that has never asked the server for its credits. */
const USUAL_CREDITS = "© OpenStreetMap, Protomaps, Mapterhorn";

type MapStyle = { mapStyle: ReturnType<typeof outdoorStyle>; overlays: Overlay[]; credits: string };

/** The style for what is in view. Null only while the font is unpacked, which needs no network. */
export function useMapStyle(camera: MapCamera, size: Size): MapStyle | null {
  const { units } = useWords();
  const { dark, palette } = useTheme();
  const { data: glyphs } = useQuery({
    queryKey: ["map-font"],
    queryFn: () => installFont().catch(() => null),
    staleTime: ({ state }) => (state.data ? Number.POSITIVE_INFINITY : 0),
    meta: { isPublic: true },
  });

  const library = downloads.use();
  const [before, setBefore] = useState<TileChoice>({ canyonId: null, withServer: false });
  const choice = chooseTiles(before, Object.values(library), camera, size);
  if (choice !== before) setBefore(choice);
  const maps = choice.canyonId === null ? undefined : library[choice.canyonId]?.maps;
  const sources = useTileSources();
  const server = choice.withServer ? sources : undefined;

  const colours = MAP_COLOURS[dark ? "dark" : "light"];
  const drawn = useMemo(
    () => overlays({ ...colours, leg: palette.leg }, glyphs !== null),
    [colours, palette, glyphs],
  );
  const mapStyle = useMemo(() => {
    const tileSets = [...(server ? [serverTiles(server)] : []), ...(maps ? [packageTiles(maps)] : [])];
    return glyphs === undefined ? null : outdoorStyle({ tileSets, glyphs, colours, units });
  }, [server, maps, glyphs, colours, units]);
  return (
    mapStyle && { mapStyle, overlays: drawn, credits: sources.attribution || (maps ? USUAL_CREDITS : "") }
  );
}
