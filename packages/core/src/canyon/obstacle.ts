import * as z from "zod";
import { optionalText, text, unknownable } from "../contract/fields";

export const OBSTACLE_TYPES = ["rappel", "jump", "slide", "downclimb", "swim", "walk"] as const;
/** What can be rappelled has the type rappel, so that the rope rule counts it: a rappel is never an alternative. */
export const ALTERNATIVE_TYPES = ["jump", "slide", "downclimb", "swim", "walk"] as const;
export const ANCHORS = ["unknown", "none", "natural", "bolt", "double_bolt", "chain"] as const;
/** Looking downstream. */
export const BANKS = ["left", "right"] as const;
export const ESCAPE_LEVELS = ["above", "below"] as const;
export const POOLS = ["none", "shallow", "deep"] as const;
export const HAZARDS = [
  "siphon",
  "hydraulic",
  "undercut",
  "rockfall",
  "sharp_edge",
  "no_jump",
  "do_not_descend",
] as const;

export type ObstacleType = (typeof OBSTACLE_TYPES)[number];
export type Anchor = (typeof ANCHORS)[number];
export type Bank = (typeof BANKS)[number];
export type Hazard = (typeof HAZARDS)[number];

export const MAX_OBSTACLES = 300;
export const MAX_HEIGHT_M = 1000;
export const MAX_NOTE_LENGTH = 2000;

/** The id of an obstacle or a point of interest: unique within its canyon. */
export const partIdSchema = text(64, 1);

const heightSchema = unknownable(z.number().min(0).max(MAX_HEIGHT_M));

const obstacleFields = {
  type: z.enum(OBSTACLE_TYPES),
  heightM: heightSchema,
  distanceFromPrevM: unknownable(z.number().min(0).max(100_000)),
  anchor: z.enum(ANCHORS).default("unknown"),
  bank: unknownable(z.enum(BANKS)),
  alternatives: z
    .array(z.object({ type: z.enum(ALTERNATIVE_TYPES), heightM: heightSchema }))
    .max(ALTERNATIVE_TYPES.length)
    .default([]),
  /** A later pitch of one fall. */
  fromBelay: z.boolean().default(false),
  handline: z.boolean().default(false),
  pool: unknownable(z.enum(POOLS)),
  hazards: z.array(z.enum(HAZARDS)).max(HAZARDS.length).default([]),
  note: text(MAX_NOTE_LENGTH).default(""),
  escapeRoute: z.boolean().default(false),
  escapeAt: unknownable(z.enum(ESCAPE_LEVELS)),
  escapeBank: unknownable(z.enum(BANKS)),
};

export const obstacleInputSchema = z.object({
  id: partIdSchema.optional(),
  ...obstacleFields,
  escapeNote: optionalText(MAX_NOTE_LENGTH),
});
export type ObstacleInput = z.infer<typeof obstacleInputSchema>;

export const obstacleSchema = z.object({
  id: z.string(),
  canyonId: z.string(),
  /** Its place in the descent, from 1. */
  order: z.int(),
  ...obstacleFields,
  escapeNote: z.string().nullable(),
});
export type Obstacle = z.infer<typeof obstacleSchema>;
