import { session } from "@/api/session";
import { currentWords } from "@/i18n/words";
import { canyonDocument } from "@/testing/canyons";
import { answerRequests, refusal } from "@/testing/network";
import { draftOf } from "../draft/content";
import { createEditor } from "../draft/editor";
import { resolveConflict } from "./conflict";
import { differingLines } from "./differingLines";
import { sendDraft } from "./send";

/** One canyon behind a version check. `fates` tells what becomes of each write in turn. */
async function editing(changes = {}) {
  session.update({ token: "token", user: { id: "ana" } });
  const server = { canyon: canyonDocument({ version: 1, ...changes }), fates: [] };
  const change = (fields) => {
    server.canyon = { ...server.canyon, ...fields, version: server.canyon.version + 1 };
  };
  const requests = answerRequests(({ method, body }) => {
    if (method === "GET") return { body: server.canyon };
    const fate = server.fates.shift();
    if (fate === "never arrives") return;
    if (body.version !== server.canyon.version) return refusal(409, "stale_version");
    const { obstacles: _, pois: __, ...fields } = body;
    change(fields);
    return fate === "reply lost" ? undefined : { body: server.canyon };
  });
  return { server, change, requests, editor: createEditor(await draftOf(server.canyon, "ana")) };
}

test("a save whose reply was lost is no conflict, even when it is undone and other saves fail in between", async () => {
  const { server, editor, requests } = await editing({ status: "draft", region: "First" });
  server.fates = ["reply lost", "never arrives"];
  for (const region of ["Second", "Third"]) {
    editor.set({ region });
    await expect(sendDraft(editor, "save")).rejects.toThrow("unreachable");
  }
  editor.set({ region: "First" });
  expect((await sendDraft(editor, "save")).canyon).toMatchObject({ region: "First", version: 3 });
  expect(editor.draft()).toMatchObject({ unsent: false, unanswered: [] });
  expect(requests.filter(({ body }) => body?.tracks)).toEqual([]);
});

test("Save draft after a Publish whose reply was lost neither unpublishes nor publishes", async () => {
  const { server, editor } = await editing({ status: "draft", region: "First" });
  server.fates = ["reply lost"];
  await expect(sendDraft(editor, "publish")).rejects.toThrow("unreachable");
  editor.set({ region: "Unfinished" });
  expect(await sendDraft(editor, "save")).toEqual({ kind: "alreadyPublished" });
  expect(server.canyon).toMatchObject({ status: "published", region: "First" });
  expect(editor.draft()).toMatchObject({ unsent: true, content: { region: "Unfinished" } });
});

test("a draft is not sent under another's name", async () => {
  const { editor, requests } = await editing();
  session.update({ token: "other", user: { id: "ben" } });
  expect([await sendDraft(editor, "publish"), requests]).toEqual([{ kind: "notTheWriter" }, []]);
});

test("what is typed while a save is on its way is still unsent", async () => {
  const { editor } = await editing();
  const sending = sendDraft(editor, "publish");
  editor.set({ region: "Late" });
  await sending;
  expect(editor.draft()).toMatchObject({ unsent: true, base: { version: 2 }, content: { region: "Late" } });
});

test("a conflict lists what the other person changed, and keeps the rest of the draft", async () => {
  const { server, change, editor } = await editing({ descriptionMd: "One\nTwo\nThree" });
  editor.set({ name: "My name", region: "Agreed", descriptionMd: "One\nTwo\nMine" });
  change({
    region: "Agreed",
    descriptionMd: "One\nTwo\nTheirs",
    tracks: server.canyon.tracks.filter(({ segment }) => segment !== "descent"),
  });
  const { conflict } = await sendDraft(editor, "publish");
  expect(conflict.changes).toEqual([
    { part: "descriptionMd", byBoth: true },
    { part: "descent", byBoth: false },
  ]);
  expect(
    differingLines("descriptionMd", { mine: editor.draft(), theirs: conflict.theirs }, currentWords()),
  ).toEqual({
    mine: ["…", "Mine"],
    theirs: ["…", "Theirs"],
  });
  const { content, tracks, base } = resolveConflict(editor.draft(), conflict, ["descent"]);
  expect([content.name, content.descriptionMd, base.version]).toEqual(["My name", "One\nTwo\nMine", 2]);
  expect(tracks.map(({ segment }) => segment)).not.toContain("descent");
});

test("an obstacle taken out of a long list shows where it was, and not every renumbered one", async () => {
  const { editor } = await editing();
  const listOf = (heights) => ({
    tracks: [],
    content: { obstacles: heights.map((heightM) => ({ ...editor.draft().content.obstacles[0], heightM })) },
  });
  const { mine, theirs } = differingLines(
    "obstacles",
    { mine: listOf([1, 2, 3, 4, 5, 6]), theirs: listOf([1, 2, 4, 5, 6]) },
    currentWords(),
  );
  const titles = (lines) => lines.map((line) => line.replace(/\sm\..*/, ""));
  expect(titles(mine)).toEqual(["…", "3. Rappel 3", "4. Rappel 4", "…"]);
  expect(titles(theirs)).toEqual(["…", "3. Rappel 4", "…"]);
});
