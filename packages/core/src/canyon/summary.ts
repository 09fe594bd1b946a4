import * as z from "zod";
import { pageReplySchema } from "../contract/replies";
import { canyonSchema } from "./schema";

/** What a list row, a pin and the filters need. */
export const summarySchema = canyonSchema.pick({
  id: true,
  version: true,
  name: true,
  region: true,
  vertical: true,
  aquatic: true,
  commitment: true,
  totalMin: true,
  ropeM: true,
  ropeAtLeast: true,
  shuttle: true,
  start: true,
  access: true,
  closedPeriod: true,
  accessCheckedOn: true,
  bestMonths: true,
  latestReportDate: true,
  latestWaterLevel: true,
  latestWarning: true,
});
export type CanyonSummary = z.infer<typeof summarySchema>;

export const canyonListSchema = pageReplySchema.extend({ canyons: z.array(summarySchema) });

/** One page of the changes since a version. A reader takes `version` as its own only once `next` is null. */
export const cataloguePageSchema = canyonListSchema.extend({
  removed: z.array(z.string()),
  /** Names the line of versions. It differs on another server and after a restore: start again from nothing. */
  epoch: z.string(),
});
export type CataloguePage = z.infer<typeof cataloguePageSchema>;

/** One of the caller's own canyons, in any state. */
export const ownCanyonSchema = summarySchema.extend(
  canyonSchema.pick({ status: true, updatedAt: true, moderationReason: true }).shape,
);
export type OwnCanyon = z.infer<typeof ownCanyonSchema>;
