import { type Canyon, type CanyonStatus, canyonSchema, SEGMENTS } from "@canyon-topo/core";
import { fetchCanyon } from "@/api/canyons";
import { Refused } from "@/api/failure";
import { path, request } from "@/api/request";
import { session } from "@/api/session";
import { baseOf, printsOf, storedForm, versionOf, wholePrint } from "../draft/content";
import { isWrittenBy } from "../draft/drafts";
import type { Editor } from "../draft/editor";
import type { Draft } from "../draft/format";
import { type Conflict, findConflict } from "./conflict";

export type Goal = "save" | "publish" | "unpublish";

export type Outcome =
  | { kind: "sent"; canyon: Canyon }
  | { kind: "conflict"; conflict: Conflict }
  /** Saving would either take the canyon out of the guide or publish unfinished changes. */
  | { kind: "alreadyPublished" }
  | { kind: "notTheWriter" };

function statusAfter(goal: Goal, { base }: Draft): CanyonStatus {
  if (goal === "save") return base?.status ?? "draft";
  return goal === "publish" ? "published" : "draft";
}

/** Sends a draft whose checklist is clear. Throws `Refused` or `Unreachable`, and the draft stays as it is. */
export async function sendDraft(editor: Editor, goal: Goal, retries = 2): Promise<Outcome> {
  const { user, token } = session.get();
  const draft = editor.draft();
  const { base } = draft;
  if (!user || !token || !isWrittenBy(draft, user.id)) return { kind: "notTheWriter" };
  if (goal === "save" && base?.status === "published") return { kind: "alreadyPublished" };

  const mine = { content: storedForm(draft.content), tracks: draft.tracks };
  const prints = await printsOf(mine);
  const unanswered = [...new Set([...draft.unanswered, await wholePrint(prints)])];
  editor.note({ ownerId: user.id, unanswered });
  await editor.keep();

  const url = path`/canyons/${draft.canyonId}`;
  const hasNewTracks = SEGMENTS.some((segment) => prints[segment] !== base?.prints[segment]);
  const body = {
    ...mine.content,
    status: statusAfter(goal, draft),
    version: base?.version,
    // Left out, the server keeps its own: megabytes that a weak signal need not carry.
    tracks: hasNewTracks ? draft.tracks.map(({ file: _, ...track }) => track) : undefined,
  };
  try {
    const canyon = await request(url, canyonSchema, { method: base ? "PUT" : "POST", body, token });
    const accepted = await baseOf(canyon);
    const { content, tracks, notebook, drawing, cutting } = editor.draft();
    const unsent =
      content !== draft.content || tracks !== draft.tracks || Boolean(notebook.trim() || drawing || cutting);
    editor.note({ base: accepted, unanswered: [], unsent });
    return { kind: "sent", canyon };
  } catch (error) {
    // A moderator unpublished it under this draft, whose changes can from now on be saved without publishing.
    if (base && error instanceof Refused && error.code === "moderated") {
      editor.note({ base: { ...base, status: "unpublished" } });
    }
    if (!(error instanceof Refused && error.status === 409 && retries > 0)) throw error;
  }

  const canyon = await fetchCanyon(draft.canyonId, { token });
  const theirs = versionOf(canyon);
  const current = await baseOf(canyon, theirs);
  // The server may be ahead only by a save of our own whose reply was lost.
  const isOurOwn = unanswered.includes(await wholePrint(current.prints));
  const conflict = isOurOwn ? null : findConflict({ before: base?.prints, mine: prints, theirs, current });
  if (conflict) return { kind: "conflict", conflict };
  editor.note({ base: current, unanswered: [] });
  return sendDraft(editor, goal, retries - 1);
}
