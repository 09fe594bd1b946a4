import * as z from "zod";
import { refusal, text } from "../contract/fields";
import { LANGUAGES } from "../messages/define";
import { readPositionParam } from "../search/filter";

/** A point further than this from any road is refused rather than moved. */
export const MAX_ROAD_DISTANCE_M = 2000;

const ROUTE_ERROR_CODES = ["NoRoute", "NoRoadNearby", "NoRoadData"] as const;
export type RouteErrorCode = (typeof ROUTE_ERROR_CODES)[number];

const positionParamSchema = text(200)
  .transform((typed, context) => {
    const position = readPositionParam(typed);
    if (!position) context.addIssue({ code: "custom", ...refusal("filter.near") });
    return position ?? z.NEVER;
  })
  .describe("lat,lng");

export const routeQuerySchema = z.object({
  from: positionParamSchema,
  to: positionParamSchema,
  /** The language of the instructions. Left out, the request's own. */
  lang: z.enum(LANGUAGES).optional(),
});

/** Longitude first, as in GeoJSON. */
const lngLatSchema = z.tuple([z.number(), z.number()]);

/** A manoeuvre and the road that follows it, in OSRM's terms. The first departs and the last arrives. */
const routeStepSchema = z.object({
  /** The road's name, else its number, else empty. */
  name: z.string(),
  /** Metres from this manoeuvre to the next. */
  distance: z.number(),
  /** Seconds from this manoeuvre to the next. */
  duration: z.number(),
  instruction: z.string(),
  maneuver: z.object({ type: z.string(), modifier: z.string().optional(), location: lngLatSchema }),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

/** A drive, in metres and seconds. */
export const routeSchema = z.object({
  version: z.int(),
  code: z.literal("Ok"),
  distance: z.number(),
  duration: z.number(),
  geometry: z.object({ type: z.literal("LineString"), coordinates: z.array(lngLatSchema).min(2) }),
  steps: z.array(routeStepSchema).min(1),
  /** From where the road ends to the goal, in a straight line. */
  gapM: z.number(),
});
export type Route = z.infer<typeof routeSchema>;
