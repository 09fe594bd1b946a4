import { doneReplySchema, type Report, reportReplySchema, reportSchema } from "@canyon-topo/core";
import { describeFailure, isGone, isTemporary, Refused } from "@/api/failure";
import { path, request } from "@/api/request";
import { session } from "@/api/session";
import { exclusively } from "@/platform/otherTabs";
import { amend, type Outgoing, outbox, outboxPhotos } from "./outbox";

export type SendingHooks = {
  /** Runs before the item leaves the outbox, so that the report is never out of sight. Null for a deletion. */
  onDelivered(item: Outgoing, report: Report | null): Promise<void>;
  onRejected(item: Outgoing, reason: string): void;
  /** It stays in the outbox, to be tried again. */
  onPostponed(item: Outgoing, error: unknown): void;
};

/** What the person who is signed in now has waiting, oldest first. */
export function sendable(): Outgoing[] {
  const { token, user } = session.get();
  return Object.values(outbox.read())
    .filter(({ author, rejection }) => token && author && author.id === user?.id && rejection === null)
    .sort((a, b) => a.writtenAt.localeCompare(b.writtenAt));
}

const isRefusal = (error: unknown): boolean =>
  error instanceof Refused && !isTemporary(error) && error.status !== 401 && error.code !== "stale_version";

const onStatus =
  (status: number, instead: () => Promise<Report>) =>
  (error: unknown): Promise<Report> =>
    error instanceof Refused && error.status === status ? instead() : Promise.reject(error);

/** A request that was given up may still arrive, after the ones that follow it. Each is worded so that it then fails. */
async function deliver(item: Outgoing, token: string | null): Promise<Report | null> {
  const { id, canyonId } = item;
  const address = path`/canyons/${canyonId}/reports/${id}`;
  if (item.withdrawn) {
    await request(address, doneReplySchema, { method: "DELETE", query: { forestall: "true" }, token }).catch(
      (error: unknown) => {
        if (!isGone(error)) throw error;
      },
    );
    return null;
  }
  // A photo that goes without its data is one that the server has.
  const photos = await Promise.all(
    item.photos.map(async (photo) => ({ id: photo.id, data: await outboxPhotos.read(photo.id) })),
  );
  const options = { token, body: { id, ...item.observation, photos } };
  const put = async (): Promise<Report> => {
    const { version } = await request(address, reportReplySchema, { token });
    return request(address, reportSchema, { method: "PUT", query: { version }, ...options });
  };
  // 409: an earlier wording arrived after all.
  const post = (): Promise<Report> =>
    request(path`/canyons/${canyonId}/reports`, reportSchema, { method: "POST", ...options }).catch(
      onStatus(409, put),
    );
  // 404: the server never had it, or was restored from a backup.
  return item.onServer === "no" ? post() : put().catch(onStatus(404, post));
}

async function send(item: Outgoing, hooks: SendingHooks): Promise<void> {
  const { id } = item;
  // Taken now: a sign-in while the photos are read must not change whose report this is.
  const { token } = session.get();
  const isUnchanged = (): boolean => outbox.read()[id]?.revision === item.revision;
  try {
    if (item.onServer === "no") amend(id, { onServer: "maybe" });
    await hooks.onDelivered(item, await deliver(item, token));
    if (isUnchanged()) outbox.remove(id);
  } catch (error) {
    if (!isRefusal(error)) return hooks.onPostponed(item, error);
    if (!isUnchanged()) return;
    const rejection = describeFailure(error);
    // A deletion that is refused holds no words to keep.
    if (item.withdrawn) outbox.remove(id);
    else amend(id, { rejection });
    hooks.onRejected(item, rejection);
  }
}

/**
 * Tries each waiting item once, one at a time across all tabs. One that fails does not hold up the next:
 * a short warning may get through where a report with photos does not.
 */
export function sendWaiting(hooks: SendingHooks): Promise<void> {
  return exclusively("outbox", async () => {
    const tried = new Set<string>();
    for (;;) {
      const item = sendable().find(({ revision }) => !tried.has(revision));
      if (!item) return;
      tried.add(item.revision);
      await send(item, hooks);
    }
  });
}
