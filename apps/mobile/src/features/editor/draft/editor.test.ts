import { line, places } from "@canyon-topo/core/testing/canyons";
import { session } from "@/api/session";
import { currentWords } from "@/i18n/words";
import { newId } from "@/platform/crypto";
import { files } from "@/platform/files";
import frozenRecording from "@/storage/frozen/draft-recordings.1.json";
import frozen from "@/storage/frozen/drafts.2.json";
import { tasksBefore } from "./checklist";
import { blankDraft, draftTrack } from "./content";
import { drafts, findDraft, openDraft } from "./drafts";
import { createEditor } from "./editor";

const descent = () => draftTrack({ segment: "descent", points: line(places.start, places.end), breaks: [] });
const stored = (canyonId, ownerId = null) => findDraft(drafts.read(), { canyonId, ownerId });

beforeEach(() => session.update({ user: null }));

test("a draft opens again as it was typed, and its track files go when nothing uses them", async () => {
  const editor = createEditor(blankDraft(newId(), null));
  editor.edit({ tracks: [descent()] });
  editor.set({ name: "Ravin de ", equipment: ["x".repeat(500)] });
  editor.setUnread("start", "44.1, ");
  await editor.keep();
  editor.edit({ tracks: [descent()] });
  await editor.keep();
  expect(await openDraft(stored(editor.draft().canyonId))).toEqual(editor.draft());
  expect(await files.list("draft-tracks")).toHaveLength(1);
  await editor.discard();
  expect([drafts.read(), await files.list("draft-tracks")]).toEqual([{}, []]);
});

test("a recording that is being cut opens again with its cuts, and its file goes when it is dropped", async () => {
  const editor = createEditor(blankDraft(newId(), null));
  const cutting = { ...frozen.data.cutting, ...frozenRecording.data };
  const change = (changed) => {
    editor.edit({ cutting: changed });
    return editor.keep();
  };
  await change(cutting);
  const write = jest.spyOn(files, "write");
  await change({ ...cutting, cuts: [0, 3] });
  expect(write).not.toHaveBeenCalled();
  const reopened = await openDraft(stored(editor.draft().canyonId));
  expect(reopened.cutting).toEqual({ ...cutting, cuts: [0, 3] });

  await change(null);
  expect(await files.list("draft-recordings")).toEqual([]);
  await change(cutting);
  expect(await files.list("draft-recordings")).toHaveLength(1);
  await editor.discard();
  expect(await files.list("draft-recordings")).toEqual([]);
});

test("a failed write is told, leaves the stored draft whole, and can be tried again", async () => {
  const editor = createEditor(blankDraft(newId(), null));
  const { canyonId } = editor.draft();
  editor.set({ name: "Kept" });
  await editor.keep();
  jest.spyOn(files, "write").mockRejectedValueOnce(new Error("Full"));
  editor.edit({ tracks: [descent()] });
  await editor.keep();
  expect(editor.store.getState().keepFailure.error.message).toBe("Full");
  expect(stored(canyonId)).toMatchObject({ content: { name: "Kept" }, tracks: [] });
  await editor.keep();
  expect([editor.store.getState().keepFailure, stored(canyonId).tracks.length]).toEqual([null, 1]);
});

test("a draft written signed out becomes the draft of whoever carries on with it, and nobody else's", async () => {
  const editor = createEditor(blankDraft(newId(), null));
  const { canyonId } = editor.draft();
  editor.set({ name: "Mine" });
  await editor.keep();
  session.update({ user: { id: "ana" } });
  editor.set({ region: "North" });
  await editor.keep();
  expect([null, "ben", "ana"].map((owner) => stored(canyonId, owner)?.content.name)).toEqual([
    undefined,
    undefined,
    "Mine",
  ]);
});

test("two editors on one draft each show what the other types", async () => {
  const blank = blankDraft(newId(), null);
  const [one, other] = [createEditor(blank), createEditor(blank)];
  const stop = other.followOtherTabs();
  const followed = new Promise((resolve) => other.store.subscribe(resolve));
  one.edit({ notebook: "C12", tracks: [descent()] });
  await followed;
  stop();
  expect(other.draft()).toEqual(one.draft());
});

test("the checklist names whatever would be refused or left behind", () => {
  const texts = (goal) =>
    tasksBefore(goal, { ...frozen.data, tracks: [] }, currentWords()).map(({ text }) => text);
  const beforeSaving = [
    "Closed every year: choose the first and the last day",
    "Point of interest 2: Position missing",
    "Descent: “about 3” cannot be read",
    "End: “44.103, ” cannot be read",
  ];
  expect(texts("save")).toEqual(beforeSaving);
  expect(texts("publish")).toEqual([
    ...beforeSaving,
    "End point missing",
    "Descent track missing",
    "The notebook holds text that is not in the list: add it or clear it",
    "A recording is being cut: use its legs or cancel it",
    "A track is half drawn: finish it or cancel it",
    "Obstacle 1: choose its height",
  ]);
});
