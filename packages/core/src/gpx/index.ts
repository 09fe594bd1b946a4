// Imported as "@canyon-topo/core/gpx", apart from the rest, so that the app loads the XML parser only when needed.
export type { GpxTrack, GpxWaypoint } from "./collector";
export * from "./read";
export * from "./write";
