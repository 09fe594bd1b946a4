import { useState } from "react";
import * as z from "zod";
import { createStore, type StoreApi } from "zustand";
import { session } from "@/api/session";
import { outboxPhotos, outgoingPhotoSchema, type ReportPhoto } from "@/features/outbox/outbox";
import { exclusively } from "@/platform/otherTabs";
import { createCollection } from "@/storage/collection";
import type { Format } from "@/storage/format";
import { type Fields, fieldsSchema } from "./fields";

const draftSchema = fieldsSchema.extend({ id: z.string(), photos: z.array(outgoingPhotoSchema) });
/** The report's id is kept with the form, so that two tabs which resume it send one report. */
export type ReportDraft = Fields & { id: string; photos: ReportPhoto[] };

export const reportDraftFormat: Format<z.infer<typeof draftSchema>> = {
  name: "report-drafts",
  version: 1,
  schema: draftSchema,
};
/** Forms that were left before sending. Their photos' files wait with the outbox's. */
export const reportDrafts = createCollection(reportDraftFormat);

const keyOf = (subjectId: string, writerId = ""): string => `${subjectId}/${writerId}`;

export function removeReportDraftsOf(writerId: string): void {
  for (const key of Object.keys(reportDrafts.read())) {
    if (key.endsWith(keyOf("", writerId))) reportDrafts.remove(key);
  }
}

type OpenDraft = {
  /** A store, so that typing draws the text again and not the whole form. */
  draft: StoreApi<ReportDraft>;
  isResumed: boolean;
  /** The device refused the latest change. The screen still has it. */
  isUnkept: boolean;
  change(changes: Partial<ReportDraft>): void;
  /** Its file is written before the form shows it. */
  addPhoto(photo: ReportPhoto): Promise<void>;
  /** Removes it from the device. */
  forget(): void;
  startAgain(): void;
};

/**
 * The form for a canyon, or for a report that is being edited, stored as it is typed. It is its writer's alone;
 * one begun signed out goes to whoever carries on with it.
 */
export function useReportDraft(subjectId: string, start: () => ReportDraft): OpenDraft {
  const [open] = useState(() => {
    const key = keyOf(subjectId, session.get().user?.id);
    const stored = reportDrafts.read();
    const foundAt = [key, keyOf(subjectId)].find((each) => each in stored) ?? key;
    const left: ReportDraft | undefined = stored[foundAt];
    const draft = createStore(() => left ?? start());
    return { key, foundAt, isResumed: Boolean(left), draft, written: new Set<string>() };
  });
  const { draft } = open;
  const [isResumed, setResumed] = useState(open.isResumed);
  const [isUnkept, setUnkept] = useState(false);

  async function write({ id, data }: ReportPhoto): Promise<void> {
    if (!data || open.written.has(id)) return;
    await outboxPhotos.write(id, data);
    open.written.add(id);
  }
  async function keep({ photos, ...fields }: ReportDraft): Promise<void> {
    reportDrafts.put(open.key, { ...fields, photos: z.array(outgoingPhotoSchema).parse(photos) });
    if (open.foundAt !== open.key) reportDrafts.remove(open.foundAt);
    open.foundAt = open.key;
    // A waiting report's files go once it is sent, and a write may have failed.
    await Promise.all(photos.map(write));
  }
  function change(changes: Partial<ReportDraft>): void {
    draft.setState(changes);
    keep(draft.getState()).then(
      () => setUnkept(false),
      () => setUnkept(true),
    );
  }
  const forget = (): void => reportDrafts.remove(open.foundAt);

  return {
    draft,
    isResumed,
    isUnkept,
    change,
    forget,
    addPhoto: (photo) =>
      exclusively("outbox-photos", async () => {
        // `change` tries again, and tells of the failure.
        await write(photo).catch(() => {});
        change({ photos: [...draft.getState().photos, photo] });
      }),
    startAgain() {
      forget();
      open.written.clear();
      draft.setState(start(), true);
      setResumed(false);
    },
  };
}
