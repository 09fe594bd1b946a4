import * as z from "zod";
import { personSchema } from "../account/schema";
import { ownCanyonSchema } from "../canyon/summary";
import { idSchema, refusal, text } from "../contract/fields";
import { pageReplySchema } from "../contract/replies";
import { placedReportSchema } from "../report/schema";

const TARGET_TYPES = ["report", "canyon", "user"] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const MODERATION_ACTIONS = ["hide", "restore", "unpublish", "ban"] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** "restore" clears the flags and undoes what a moderator did. "ban" on a report or canyon bans its author. */
export const ACTIONS_ON: Record<TargetType, readonly ModerationAction[]> = {
  report: ["hide", "restore", "ban"],
  canyon: ["unpublish", "restore", "ban"],
  user: ["ban", "restore"],
};

export const FLAGS_TO_HIDE = 3;
const MAX_REASON_LENGTH = 500;

const targetSchema = z.object({ targetType: z.enum(TARGET_TYPES), targetId: idSchema });
export type Target = z.infer<typeof targetSchema>;

export const flagInputSchema = targetSchema.extend({ reason: text(MAX_REASON_LENGTH, 1) });
export type FlagInput = z.infer<typeof flagInputSchema>;

export const actionInputSchema = targetSchema
  .extend({ action: z.enum(MODERATION_ACTIONS), reason: text(MAX_REASON_LENGTH).default("") })
  // The author reads the reason, so only lifting a measure may go without one.
  .refine(({ action, reason }) => action === "restore" || reason !== "", {
    ...refusal("field.required"),
    path: ["reason"],
  });
export type ActionInput = z.infer<typeof actionInputSchema>;

const actionRecordSchema = targetSchema.extend({
  /** "edit" and "delete" are a moderator's changes to another's canyon. Their `reason` is the canyon's name. */
  action: z.enum([...MODERATION_ACTIONS, "edit", "delete"]),
  reason: z.string(),
  /** The person, the canyon, or a report's canyon and author. A name that was deleted is left out. */
  targetName: z.string(),
  /** Null once that moderator has deleted their account. */
  moderatorNickname: z.string().nullable(),
  createdAt: z.string(),
});
export type ActionRecord = z.infer<typeof actionRecordSchema>;

export const actionListSchema = pageReplySchema.extend({ actions: z.array(actionRecordSchema) });

/** "waiting" needs a decision, hidden warnings first. "decided" is where a measure can be undone, newest first. */
export const QUEUE_VIEWS = ["waiting", "decided"] as const;
export type QueueView = (typeof QUEUE_VIEWS)[number];

const queueItemSchema = targetSchema.extend({
  flags: z.int(),
  /** What those who flagged it wrote, the latest twenty. */
  reasons: z.array(z.string()),
  /** The author of the report or canyon, or the flagged user. Null for an unsigned canyon. */
  author: personSchema.extend({ banReason: z.string().nullable() }).nullable(),
  report: placedReportSchema.nullable(),
  canyon: ownCanyonSchema.nullable(),
  lastAction: actionRecordSchema.nullable(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

export const queueSchema = pageReplySchema.extend({ items: z.array(queueItemSchema) });
