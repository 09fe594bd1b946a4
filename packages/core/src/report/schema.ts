import * as z from "zod";
import { conditionsSchema, WATER_LEVELS } from "../canyon/conditions";
import { partIdSchema } from "../canyon/obstacle";
import { ownCanyonSchema } from "../canyon/summary";
import { dateSchema, idSchema, noRepeated, text, unknownable } from "../contract/fields";
import { doneReplySchema, pageReplySchema } from "../contract/replies";

export const ANCHOR_STATES = ["good", "worn", "damaged", "missing", "unknown"] as const;
export type AnchorState = (typeof ANCHOR_STATES)[number];

/** "pending" exists on the device only, while the report waits in the outbox. */
const REPORT_STATES = ["pending", "published", "hidden"] as const;
const HIDDEN_BY = ["flags", "moderator", "canyon_deleted"] as const;

export const MIN_REPORT_LENGTH = 10;
export const MAX_REPORT_LENGTH = 1000;

export const MAX_PHOTOS = 3;
/** Three photos of this size fit in one JSON body as base64. */
export const MAX_PHOTO_BYTES = 1_900_000;
/** The longer side of a stored photo. Sending more gains nothing. */
export const PHOTO_SIDE_PX = 1600;

/** Photos travel inside their report, so that one request stores all of it or none. */
const photoInputSchema = z.object({
  id: idSchema,
  /** A JPEG, PNG or WebP file as base64. Left out in an edit, the stored photo with this id is kept. */
  data: z.string().optional(),
});
export type PhotoInput = z.infer<typeof photoInputSchema>;

export const photoSchema = z.object({
  id: z.string(),
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
});

/** What the author saw. The visit date is also subject to `visitDateProblem`, which needs today's date. */
export const observationSchema = z.object({
  visitDate: dateSchema,
  waterLevel: z.enum(WATER_LEVELS),
  anchorState: z.enum(ANCHOR_STATES),
  text: text(MAX_REPORT_LENGTH, MIN_REPORT_LENGTH),
  obstacleId: unknownable(partIdSchema),
  warning: z.boolean().default(false),
  /** False when the canyon was only seen, as from a bridge. */
  descended: z.boolean().default(true),
  waterTempC: unknownable(z.number().min(-5).max(50)),
});
export type Observation = z.infer<typeof observationSchema>;

export const reportUpdateSchema = observationSchema.extend({
  /** Left out, the report keeps the photos that it has. */
  photos: z.array(photoInputSchema).max(MAX_PHOTOS).superRefine(noRepeated("id")).optional(),
});
export const reportInputSchema = reportUpdateSchema.extend({ id: idSchema.optional() });
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportSchema = observationSchema.extend({
  id: z.string(),
  canyonId: z.string(),
  authorId: z.string(),
  authorNickname: z.string(),
  state: z.enum(REPORT_STATES),
  hiddenBy: z.enum(HIDDEN_BY).nullable(),
  moderationReason: z.string().nullable(),
  flags: z.int(),
  createdAt: z.string(),
  photos: z.array(photoSchema),
});
export type Report = z.infer<typeof reportSchema>;

export const reportReplySchema = reportSchema.extend(doneReplySchema.shape);

export const reportListSchema = pageReplySchema.extend({
  reports: z.array(reportSchema),
  /** The canyon's conditions as of this list, to refresh a copy of its document. */
  conditions: conditionsSchema,
  /** Warnings that flags have hidden and no moderator has judged yet. On the first page only. */
  underReview: z.array(reportSchema.pick({ id: true, visitDate: true, createdAt: true })),
  /** Where to start polling for updates. Null while the canyon has never had a report. */
  updatesSince: z.string().nullable(),
});

const reportEventSchema = z.object({
  type: z.literal("report_published"),
  reportId: z.string(),
  canyonId: z.string(),
  createdAt: z.string(),
});
export type ReportEvent = z.infer<typeof reportEventSchema>;

export const reportUpdatesSchema = pageReplySchema.extend({ updates: z.array(reportEventSchema) });

/** A report as it is listed away from its canyon. */
export const placedReportSchema = reportSchema.extend({ canyonName: z.string() });
export type PlacedReport = z.infer<typeof placedReportSchema>;

export const placedReportListSchema = pageReplySchema.extend({ reports: z.array(placedReportSchema) });

export const contributionsSchema = doneReplySchema.extend({
  canyons: z.array(ownCanyonSchema),
  reports: z.array(placedReportSchema),
});
export type Contributions = z.infer<typeof contributionsSchema>;
