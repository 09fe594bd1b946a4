import * as z from "zod";

export const WATER_LEVELS = ["dry", "low", "normal", "high", "dangerous"] as const;
export type WaterLevel = (typeof WATER_LEVELS)[number];

/** What a canyon's reports add to its document and its summary. */
export const conditionsSchema = z.object({
  latestReportDate: z.string().nullable(),
  latestWaterLevel: z.enum(WATER_LEVELS).nullable(),
  /**
   * The newest report of dangerous water or marked as a warning, however old: the reader decides whether it
   * is recent, so that a copy on a phone ages correctly. "under_review" stands for one that flags have hidden.
   */
  latestWarning: z
    .object({ visitDate: z.string(), kind: z.enum(["dangerous_water", "warning", "under_review"]) })
    .nullable(),
});
export type Conditions = z.infer<typeof conditionsSchema>;
