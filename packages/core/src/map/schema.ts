import * as z from "zod";
import { bboxSchema } from "../geo/position";

/** "vector" holds the basemap's layers and the `contour` layer; "terrain" holds terrarium heights. */
export const ARCHIVE_KINDS = ["vector", "terrain"] as const;
export type ArchiveKind = (typeof ARCHIVE_KINDS)[number];

/** How far a package's map reaches beyond the canyon's places and tracks. */
export const PACKAGE_MARGIN_M = 2000;

export const packageFileSchema = z.object({
  kind: z.enum(ARCHIVE_KINDS),
  url: z.string(),
  sizeBytes: z.int(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  minZoom: z.int(),
  maxZoom: z.int(),
});
export type PackageFile = z.infer<typeof packageFileSchema>;

/** The map archives of one canyon. `files` is empty on a server that has no map sources. */
export const packageManifestSchema = z.object({
  version: z.int(),
  bbox: bboxSchema,
  sizeBytes: z.int(),
  files: z.array(packageFileSchema),
  /** The closest zooms were left out: the area is too large, or the server's basemap has none. */
  reducedDetail: z.boolean(),
  /** The server's map sources end inside the area, so a part of it is blank or has contours only. */
  partlyCovered: z.boolean().optional(),
});
export type PackageManifest = z.infer<typeof packageManifestSchema>;

/** `url` is a template with {z}, {x} and {y}. It may be relative to the server. */
const tileSetSchema = z.object({ url: z.string(), minZoom: z.int(), maxZoom: z.int() });

/** What `GET /tiles` says this server can draw. */
export const tileSourcesSchema = z.object({
  version: z.int(),
  vector: tileSetSchema.nullable(),
  terrain: tileSetSchema.nullable(),
  /** Credits for the map, as plain text. */
  attribution: z.string(),
  /** The area of a basemap that is only an extract. */
  bounds: bboxSchema.optional(),
});
export type TileSources = z.infer<typeof tileSourcesSchema>;
