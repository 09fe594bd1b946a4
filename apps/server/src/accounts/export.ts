import { API_VERSION } from "@canyon-topo/core";
import { eq } from "drizzle-orm";
import { findCanyon, toDocument } from "../canyons/read";
import type { Queries } from "../db/engine";
import { flags } from "../db/schema";
import { findPhoto } from "../reports/photos";
import { readBlocked } from "./blocks";
import { readContributions } from "./contributions";
import { type Account, toUser } from "./users";

/** All that is held about a user, as the pieces of one JSON object. It holds one canyon or report at a time. */
export async function exportAccount(db: Queries, account: Account): Promise<AsyncIterable<string>> {
  const { canyons, reports } = await readContributions(db, account.id);
  const { targetType, targetId, reason, createdAt } = flags;
  const head = JSON.stringify({
    version: API_VERSION,
    user: { ...toUser(account), email: account.email },
    blocked: await readBlocked(db, account.id),
    flags: await db
      .select({ targetType, targetId, reason, createdAt })
      .from(flags)
      .where(eq(flags.reporterId, account.id)),
  });

  async function* pieces(): AsyncIterable<string> {
    yield head.slice(0, -1);
    yield* listField("canyons", canyons, async ({ id }) => {
      const canyon = await findCanyon(db, id);
      return canyon && toDocument(canyon);
    });
    yield* listField("reports", reports, async (report) => {
      const photos = report.photos.map(async (photo) => {
        const file = await findPhoto(db, { reportId: report.id, photoId: photo.id }, "full");
        return { ...photo, data: file?.toString("base64") };
      });
      return { ...report, photos: await Promise.all(photos) };
    });
    yield "}";
  }
  return pieces();
}

async function* listField<Item>(
  name: string,
  items: readonly Item[],
  expand: (item: Item) => Promise<unknown>,
): AsyncIterable<string> {
  yield `,"${name}":[`;
  for (const [index, item] of items.entries())
    yield `${index ? "," : ""}\n${JSON.stringify(await expand(item))}`;
  yield "]";
}
