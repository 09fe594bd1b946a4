import * as z from "zod";
import { refusal } from "../contract/fields";
import { latLngSchema } from "../geo/position";

export const SEGMENTS = ["approach", "descent", "return"] as const;
export const segmentSchema = z.enum(SEGMENTS);
export type Segment = z.infer<typeof segmentSchema>;

export function inOutingOrder<Leg extends { segment: Segment }>(legs: readonly Leg[]): Leg[] {
  return SEGMENTS.flatMap((segment) => legs.filter((leg) => leg.segment === segment));
}

export const MIN_TRACK_POINTS = 2;
export const MAX_TRACK_POINTS = 20_000;
export const MAX_ELEVATION_M = 100_000;

export const trackPointSchema = latLngSchema.extend({
  ele: z.number().min(-MAX_ELEVATION_M).max(MAX_ELEVATION_M).optional(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** `breaks` lists the indexes at which a new recorded part starts. */
export type TrackLine = { points: TrackPoint[]; breaks: number[] };

export const trackInputSchema = z
  .object({
    segment: segmentSchema,
    points: z.array(trackPointSchema).min(MIN_TRACK_POINTS).max(MAX_TRACK_POINTS),
    breaks: z.array(z.int()).max(MAX_TRACK_POINTS).default([]),
  })
  .refine(
    ({ points, breaks }) => breaks.every((at, index) => at > (breaks[index - 1] ?? 0) && at < points.length),
    { ...refusal("field.format.breaks"), path: ["breaks"] },
  );
export type TrackInput = z.infer<typeof trackInputSchema>;

export const trackSchema = z.object({
  id: z.string(),
  canyonId: z.string(),
  segment: segmentSchema,
  points: z.array(trackPointSchema),
  breaks: z.array(z.int()),
  lengthM: z.number(),
  gpxUrl: z.string(),
});
export type Track = z.infer<typeof trackSchema>;

/** The reply to an upload: the track, with the canyon's new version. */
export const trackReplySchema = trackSchema.extend({ version: z.int() });
