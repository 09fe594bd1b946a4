import type { CanyonStatus, OwnCanyon } from "@canyon-topo/core";
import { isWrittenBy } from "@/features/editor/draft/drafts";
import type { StoredDraft } from "@/features/editor/draft/format";

/** A canyon that the server has, that this device has a draft of, or both. */
export type Contribution = Pick<OwnCanyon, "id" | "name" | "region" | "moderationReason"> & {
  /** Null when only this device has it. */
  status: CanyonStatus | null;
  unsent: boolean;
  /** Not in the server's list of the user's canyons: deleting it only clears this device. */
  unlisted: boolean;
  changedAt: string;
};

/** Latest change first. Drafts that others wrote on this device are left out. */
export function ownCanyons(
  listed: readonly OwnCanyon[],
  drafts: readonly StoredDraft[],
  userId: string | null,
): Contribution[] {
  const byId = new Map<string, Contribution>(
    listed.map((canyon) => [
      canyon.id,
      { ...canyon, unsent: false, unlisted: false, changedAt: canyon.updatedAt },
    ]),
  );
  for (const draft of drafts) {
    const { canyonId: id, content, base, unsent, editedAt } = draft;
    const known = byId.get(id);
    if (!isWrittenBy(draft, userId) || (known && !unsent)) continue;
    byId.set(id, {
      ...(known ?? { id, status: base?.status ?? null, moderationReason: null, unlisted: true }),
      name: content.name,
      region: content.region,
      unsent,
      changedAt: editedAt,
    });
  }
  return [...byId.values()].sort((a, b) => Date.parse(b.changedAt) - Date.parse(a.changedAt));
}
