import * as z from "zod";
import { dateSchema, noRepeated, optionalText, refusal, text, unknownable } from "../contract/fields";
import { latLngSchema } from "../geo/position";
import { quickPointsSchema } from "../track/quickPoints";
import { SEGMENTS, trackInputSchema, trackSchema } from "../track/schema";
import { conditionsSchema } from "./conditions";
import { MAX_NOTE_LENGTH, MAX_OBSTACLES, obstacleInputSchema, obstacleSchema } from "./obstacle";
import { MAX_POIS, poiInputSchema, poiSchema } from "./poi";

export const CANYON_STATUSES = ["draft", "published", "unpublished"] as const;
export const GRADES = [1, 2, 3, 4, 5, 6, 7] as const;
export const COMMITMENTS = ["I", "II", "III", "IV", "V", "VI"] as const;
export const ACCESS_STATES = ["unknown", "open", "restricted", "closed"] as const;
/** The four places that every published canyon has, in the order of an outing. */
export const PLACES = ["departureParking", "start", "end", "arrivalParking"] as const;

export type CanyonStatus = (typeof CANYON_STATUSES)[number];
export type Commitment = (typeof COMMITMENTS)[number];
export type Place = (typeof PLACES)[number];

const gradeSchema = unknownable(z.int().min(1).max(7));
const minutesSchema = unknownable(z.int().min(0).max(10_000));
// A leap year, so that 02-29 is a day.
const monthDaySchema = z
  .string()
  .refine((day) => dateSchema.safeParse(`2000-${day}`).success, refusal("field.format.monthDay"));

const authoredFields = {
  name: text(200, 1),
  status: z.enum(CANYON_STATUSES).default("draft"),
  vertical: gradeSchema,
  aquatic: gradeSchema,
  commitment: unknownable(z.enum(COMMITMENTS)),
  approachMin: minutesSchema,
  descentMin: minutesSchema,
  returnMin: minutesSchema,
  equipment: z.array(text(200, 1)).max(100).default([]),
  descriptionMd: text(50_000).default(""),
  dropM: unknownable(z.int().min(0).max(10_000)),
  start: unknownable(latLngSchema),
  end: unknownable(latLngSchema),
  departureParking: unknownable(latLngSchema),
  arrivalParking: unknownable(latLngSchema),
  /** A total, not one strand. */
  statedRopeM: unknownable(z.number().positive().max(5000)),
  access: z.enum(ACCESS_STATES).default("unknown"),
  /** Every year, both days included. */
  closedPeriod: unknownable(z.object({ from: monthDaySchema, to: monthDaySchema })),
  accessCheckedOn: unknownable(dateSchema),
  bestMonths: z.array(z.int().min(1).max(12)).max(12).default([]),
  damUpstream: unknownable(z.boolean()),
  catchmentKm2: unknownable(z.number().min(0).max(1_000_000)),
};

/** What an author sends. Derived fields are dropped, so a document can be sent back as it was read. */
export const canyonInputSchema = z.object({
  ...authoredFields,
  region: optionalText(200),
  accessNote: optionalText(MAX_NOTE_LENGTH),
  obstacles: z.array(obstacleInputSchema).max(MAX_OBSTACLES).superRefine(noRepeated("id")).default([]),
  pois: z.array(poiInputSchema).max(MAX_POIS).superRefine(noRepeated("id")).default([]),
  /** Left out, the canyon keeps the tracks that it has. */
  tracks: z.array(trackInputSchema).max(SEGMENTS.length).superRefine(noRepeated("segment")).optional(),
});
export type CanyonInput = z.infer<typeof canyonInputSchema>;

export const canyonUpdateSchema = canyonInputSchema.extend({ version: z.int().min(1) });

const figuresSchema = z.object({
  totalMin: z.int().nullable(),
  longestRappelM: z.number().nullable(),
  /** A total. Null when no rappel has a known height and the author states no rope. */
  ropeM: z.number().nullable(),
  /** A rappel's height is unknown, so `longestRappelM` and `ropeM` are lower bounds. */
  ropeAtLeast: z.boolean(),
  /** The two car parks differ. Null until both are known. */
  shuttle: z.boolean().nullable(),
});
export type CanyonFigures = z.infer<typeof figuresSchema>;

/** The canyon document. */
export const canyonSchema = z.object({
  id: z.string(),
  version: z.int(),
  /** Null once the author has deleted their account and left the canyon unsigned. */
  authorId: z.string().nullable(),
  authorNickname: z.string().nullable(),
  updatedAt: z.string(),
  ...authoredFields,
  region: z.string().nullable(),
  accessNote: z.string().nullable(),
  /** Set while a moderator keeps the canyon unpublished. */
  moderationReason: z.string().nullable(),
  ...figuresSchema.shape,
  ...conditionsSchema.shape,
  obstacles: z.array(obstacleSchema),
  pois: z.array(poiSchema),
  tracks: z.array(trackSchema),
});
export type Canyon = z.infer<typeof canyonSchema>;

/** The same, for a device that reads the server's reply or its own copy: long tracks are checked far sooner. */
export const receivedCanyonSchema = canyonSchema.extend({
  tracks: z.array(trackSchema.extend({ points: quickPointsSchema })),
});
