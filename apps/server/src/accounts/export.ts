import { API_VERSION } from "@canyon-topo/core";
import { eq, inArray } from "drizzle-orm";
import { prepareDocumentQuery } from "../canyons/documentJson";
import type { Queries } from "../db/engine";
import { canyons, flags } from "../db/schema";
import { findPhoto } from "../reports/photos";
import { readBlocked } from "./blocks";
import { readContributions } from "./contributions";
import { type Account, toUser } from "./users";

/** A canyon with three long tracks is 3 MB. */
const CANYONS_AT_ONCE = 20;

/** All that is held about a user, as the pieces of one JSON object. It holds a few canyons or one report at a time. */
export async function exportAccount(db: Queries, account: Account): Promise<AsyncIterable<string>> {
  const own = await readContributions(db, account.id);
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

  async function* documents(): AsyncIterable<string> {
    for (let from = 0; from < own.canyons.length; from += CANYONS_AT_ONCE) {
      const ids = own.canyons.slice(from, from + CANYONS_AT_ONCE).map(({ id }) => id);
      const found = await prepareDocumentQuery(db, inArray(canyons.id, ids))();
      yield* found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(({ json }) => json);
    }
  }

  async function* reportsWithPhotos(): AsyncIterable<string> {
    for (const report of own.reports) {
      const photos = report.photos.map(async (photo) => {
        const file = await findPhoto(db, { reportId: report.id, photoId: photo.id }, "full");
        return { ...photo, data: file?.toString("base64") };
      });
      yield JSON.stringify({ ...report, photos: await Promise.all(photos) });
    }
  }

  async function* pieces(): AsyncIterable<string> {
    yield head.slice(0, -1);
    yield* listField("canyons", documents());
    yield* listField("reports", reportsWithPhotos());
    yield "}";
  }
  return pieces();
}

async function* listField(name: string, items: AsyncIterable<string>): AsyncIterable<string> {
  yield `,"${name}":[`;
  let comma = "";
  for await (const item of items) {
    yield `${comma}\n${item}`;
    comma = ",";
  }
  yield "]";
}
