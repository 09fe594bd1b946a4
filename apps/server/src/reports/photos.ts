import { and, eq, notInArray } from "drizzle-orm";
import type { Queries } from "../db/engine";
import { photos } from "../db/schema";
import { refuse } from "../http/refusal";
import type { SentPhoto } from "./images";

export async function hasSamePhotos(
  tx: Queries,
  reportId: string,
  sent: readonly SentPhoto[],
): Promise<boolean> {
  const stored = await tx
    .select({ id: photos.id, sentSha256: photos.sentSha256 })
    .from(photos)
    .where(eq(photos.reportId, reportId))
    .orderBy(photos.position);
  return (
    stored.length === sent.length &&
    sent.every(
      ({ id, image }, at) => id === stored[at]?.id && (!image || image.sentSha256 === stored[at].sentSha256),
    )
  );
}

export async function replacePhotos(
  tx: Queries,
  reportId: string,
  sent: readonly SentPhoto[],
): Promise<void> {
  const ofReport = eq(photos.reportId, reportId);
  const kept = sent.flatMap(({ id, image }) => (image ? [] : id));
  await tx.delete(photos).where(and(ofReport, notInArray(photos.id, kept)));
  for (const [position, { id, image }] of sent.entries()) {
    if (image) {
      await tx.insert(photos).values({ reportId, id, position, ...image });
    } else {
      const moved = await tx
        .update(photos)
        .set({ position })
        .where(and(ofReport, eq(photos.id, id)))
        .returning({ id: photos.id });
      if (moved.length === 0) throw refuse("broken_rule", "posting.photo.missing", { number: position + 1 });
    }
  }
}

export async function findPhoto(
  db: Queries,
  { reportId, photoId }: { reportId: string; photoId: string },
  size: "full" | "thumbnail",
): Promise<Buffer | undefined> {
  const [photo] = await db
    .select({ bytes: size === "full" ? photos.image : photos.thumbnail })
    .from(photos)
    .where(and(eq(photos.reportId, reportId), eq(photos.id, photoId)));
  return photo?.bytes;
}
