import { reportListSchema } from "@canyon-topo/core";
import * as z from "zod";
import { path, request } from "@/api/request";
import { createFolder } from "@/storage/folder";
import type { Format } from "@/storage/format";

const copySchema = reportListSchema.extend({ checkedAt: z.number() });
/** A canyon's newest reports, as the server gave them at one time. */
export type ReportsCopy = z.infer<typeof copySchema>;

export const packagedReportsFormat: Format<ReportsCopy> = {
  name: "guide-reports",
  version: 1,
  schema: copySchema,
};
export const viewedReportsFormat: Format<ReportsCopy> = {
  name: "viewed-reports",
  version: 1,
  schema: copySchema,
};

/** Part of a download, by its `guideId`. */
export const packagedReports = createFolder(packagedReportsFormat);
/** By canyon id, for as long as the viewed canyon is kept. */
export const viewedReports = createFolder(viewedReportsFormat);

/** Without a token: the copy outlives a session, so it must be the same for everyone. */
export async function fetchReports(
  canyonId: string,
  { cursor, signal }: { cursor?: string; signal?: AbortSignal } = {},
): Promise<ReportsCopy> {
  const checkedAt = Date.now();
  const options = { query: { cursor }, signal, token: null };
  return { ...(await request(path`/canyons/${canyonId}/reports`, reportListSchema, options)), checkedAt };
}
