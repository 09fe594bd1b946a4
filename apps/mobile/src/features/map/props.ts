import type { Bbox, LatLng, Place, PoiKind } from "@canyon-topo/core";
import type { Leg, Pin } from "@canyon-topo/core/mapStyle";
import type { Fix } from "@/platform/position";

/** As much of a canyon or a draft as is known. */
export type MappedCanyon = Partial<Record<Place, LatLng | null>> & {
  pois?: readonly { kind: PoiKind; name: string; position: LatLng }[];
  tracks?: readonly Leg[];
};

export type Mark = { position: LatLng; kind: "cut" | "vertex" | "target"; label?: string };

/** Keep `canyon.tracks`, `route` and `pins` the same objects between renders: a new one is drawn anew. */
export type MapViewProps = {
  canyon?: MappedCanyon;
  marks?: readonly Mark[];
  /** A line that is none of the legs, such as a drive. */
  route?: readonly LatLng[];
  pins?: readonly Pin[];
  /** The camera moves whenever this box changes in value. Left out, what is drawn first is framed. */
  frame?: Bbox | null;
  /** The position to show. Left out, the map watches for it, if that is already allowed. */
  fix?: Fix | null;
  /** Keeps the position in the middle until the map is dragged, and again after "My position". */
  follow?: boolean;
  onPress?(position: LatLng): void;
  /** Several when they lie under one finger. */
  onPressPins?(ids: string[]): void;
};
