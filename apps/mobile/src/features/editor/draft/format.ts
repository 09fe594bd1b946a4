import {
  ACCESS_STATES,
  CANYON_STATUSES,
  COMMITMENTS,
  latLngSchema,
  NOTATIONS,
  obstacleInputSchema,
  POI_KINDS,
  segmentSchema,
  type TrackInput,
} from "@canyon-topo/core";
import * as z from "zod";
import type { Format } from "@/storage/format";

// A draft holds whatever was typed, so these schemas check shapes and leave the limits to sending.
const figure = z.number().nullable();
const place = z.object({ lat: z.number(), lng: z.number() }).nullable();

const draftObstacleSchema = obstacleInputSchema.extend({
  id: z.string(),
  heightM: figure,
  distanceFromPrevM: figure,
  alternatives: z.array(obstacleInputSchema.shape.alternatives.unwrap().element.extend({ heightM: figure })),
  note: z.string(),
  escapeNote: z.string().nullable(),
  /** Heights that the notebook gave for it, until the author picks one. */
  competingM: z.array(z.number()).optional(),
});
export type DraftObstacle = z.infer<typeof draftObstacleSchema>;

const draftPoiSchema = z.object({
  id: z.string(),
  kind: z.enum(POI_KINDS),
  name: z.string(),
  position: place,
});
export type DraftPoi = z.infer<typeof draftPoiSchema>;

const contentSchema = z.object({
  name: z.string(),
  region: z.string().nullable(),
  vertical: figure,
  aquatic: figure,
  commitment: z.enum(COMMITMENTS).nullable(),
  approachMin: figure,
  descentMin: figure,
  returnMin: figure,
  dropM: figure,
  statedRopeM: figure,
  equipment: z.array(z.string()),
  departureParking: place,
  start: place,
  end: place,
  arrivalParking: place,
  pois: z.array(draftPoiSchema),
  obstacles: z.array(draftObstacleSchema),
  descriptionMd: z.string(),
  access: z.enum(ACCESS_STATES),
  closedPeriod: z.object({ from: z.string(), to: z.string() }).nullable(),
  accessCheckedOn: z.string().nullable(),
  accessNote: z.string().nullable(),
  bestMonths: z.array(z.number()),
  damUpstream: z.boolean().nullable(),
  catchmentKm2: figure,
});
/** The authored fields of a canyon, but for its tracks. */
export type Content = z.infer<typeof contentSchema>;
export const CONTENT_FIELDS = contentSchema.keyof().options;

export const ROPE_MEANINGS = ["total", "strand"] as const;

export const SUGGESTIONS = ["places", "times", "drop"] as const;

/** What the author has so far chosen to take from a recording of the whole day. */
const cuttingSchema = z.object({
  file: z.string(),
  cuts: z.tuple([z.int(), z.int()]),
  /** The proposal had little to go on. */
  rough: z.boolean(),
  taken: z.array(z.enum(SUGGESTIONS)),
  takenWaypoints: z.array(z.string()),
});

const storedDraftSchema = z.object({
  canyonId: z.string(),
  /** Null while its writer has not signed in. */
  ownerId: z.string().nullable(),
  editedAt: z.string(),
  /** It holds changes that the server has not confirmed. */
  unsent: z.boolean(),
  content: contentSchema,
  tracks: z.array(z.object({ segment: segmentSchema, file: z.string() })),
  /** Text that is not yet a value, such as "42.5, ", by the path of its field. */
  unread: z.record(z.string(), z.string()),
  /** How the author gives the rope. The content always holds the total. */
  ropeMeans: z.enum(ROPE_MEANINGS).nullable(),
  /** Shorthand that has not been added to the obstacles. */
  notebook: z.string(),
  notation: z.enum(NOTATIONS),
  drawing: z.object({ segment: segmentSchema, points: z.array(latLngSchema) }).nullable(),
  cutting: cuttingSchema.nullable(),
  /** The server's version that it builds on, with a fingerprint of each part. Null until the server has one. */
  base: z
    .object({ version: z.int(), status: z.enum(CANYON_STATUSES), prints: z.record(z.string(), z.string()) })
    .nullable(),
  /** Fingerprints of what was sent without a reply, and that the server may therefore hold. */
  unanswered: z.array(z.string()),
});
export type StoredDraft = z.infer<typeof storedDraftSchema>;

/** A track never changes: a new one gets a new file. */
export type DraftTrack = TrackInput & { file: string };
export type Cutting = z.infer<typeof cuttingSchema> & DraftRecording;
export type Draft = Omit<StoredDraft, "tracks" | "cutting"> & {
  tracks: DraftTrack[];
  cutting: Cutting | null;
};

export const draftFormat: Format<StoredDraft> = {
  name: "drafts",
  version: 2,
  schema: storedDraftSchema,
  migrations: { 1: (draft) => ({ ...(draft as object), cutting: null }) },
};

const draftTrackSchema = z.object({
  points: z.array(z.object({ lat: z.number(), lng: z.number(), ele: z.number().optional() })),
  breaks: z.array(z.int()),
});

export const draftTrackFormat: Format<z.infer<typeof draftTrackSchema>> = {
  name: "draft-tracks",
  version: 1,
  schema: draftTrackSchema,
};

const times = z.array(z.number().nullable());
const draftRecordingSchema = z.object({
  recording: draftTrackSchema.extend({
    times,
    leavingTimes: times,
    sourceIndexes: z.array(z.int()),
    alongM: z.array(z.number()),
  }),
  waypoints: z.array(draftPoiSchema),
});
/** Kept as cleaned, so that its cuts stay in place whatever a later version does to clean one. */
type DraftRecording = z.infer<typeof draftRecordingSchema>;

export const draftRecordingFormat: Format<DraftRecording> = {
  name: "draft-recordings",
  version: 1,
  schema: draftRecordingSchema,
};
