import * as z from "zod";
import { files } from "@/platform/files";
import { keyValue } from "@/platform/keyValue";
import { createCollection } from "./collection";
import { createFolder } from "./folder";
import { NewerDataError } from "./format";
import { createRecord } from "./record";
import { useUnreadable } from "./unreadable";

const formatNamed = (name) => ({
  name,
  version: 2,
  schema: z.object({ heightM: z.number() }),
  migrations: { 1: ({ height }) => ({ heightM: height }) },
});
const NEWER = JSON.stringify({ format: 3, data: { heightCm: 1200 } });

test("a record survives a restart", () => {
  createRecord(formatNamed("kept"), { heightM: 0 }).update({ heightM: 12 });
  expect(createRecord(formatNamed("kept"), { heightM: 0 }).get()).toEqual({ heightM: 12 });
});

test("an older record is migrated", () => {
  keyValue.set("older", JSON.stringify({ format: 1, data: { height: 28 } }));
  expect(createRecord(formatNamed("older"), { heightM: 0 }).get()).toEqual({ heightM: 28 });
});

test("what a newer version stored is reported and left untouched", async () => {
  keyValue.set("record", NEWER);
  keyValue.set("items/a", NEWER);
  await files.write("folder/a.json", NEWER);
  const record = createRecord(formatNamed("record"), { heightM: 0 });
  const items = createCollection(formatNamed("items"));
  const folder = createFolder(formatNamed("folder"));

  expect([record.get(), { ...items.read() }, await folder.read("a")]).toEqual([
    { heightM: 0 },
    {},
    undefined,
  ]);
  expect(items.isWhole()).toBe(false);
  expect([...useUnreadable.getState().keys]).toEqual(["record", "items/a", "folder/a.json"]);
  expect(() => record.update({ heightM: 1 })).toThrow(NewerDataError);
  expect(() => items.put("a", { heightM: 1 })).toThrow(NewerDataError);
  await expect(folder.write("a", { heightM: 1 })).rejects.toThrow(NewerDataError);
  expect([keyValue.get("record"), keyValue.get("items/a"), await files.readText("folder/a.json")]).toEqual([
    NEWER,
    NEWER,
    NEWER,
  ]);
});

test("two copies of a collection keep each other's items", () => {
  const [one, other] = [createCollection(formatNamed("shared")), createCollection(formatNamed("shared"))];
  one.put("a", { heightM: 1 });
  other.put("b", { heightM: 2 });
  expect(Object.keys(one.read())).toEqual(["a", "b"]);
  other.remove("a");
  expect(Object.keys(one.read())).toEqual(["b"]);
});

test("an item that cannot be stored is not shown as stored", () => {
  const items = createCollection(formatNamed("full"));
  jest.spyOn(keyValue, "set").mockImplementationOnce(() => {
    throw new Error("Quota exceeded");
  });
  expect(() => items.put("a", { heightM: 1 })).toThrow("Quota");
  expect(items.use.getState().a).toBeUndefined();
});

test("an id is never taken for a path", async () => {
  await createFolder(formatNamed("paths")).write("../escape", { heightM: 1 });
  expect(await files.list("paths")).toEqual(["paths/___escape.json"]);
});

test("a folder holds its latest record only for as long as the file is unchanged", async () => {
  const [folder, otherTab] = [0, 1].map(() => createFolder(formatNamed("held"), { holdsLatest: true }));
  const written = { heightM: 1 };
  await folder.write("a", written);
  expect(await folder.read("a")).toBe(written);
  expect(await folder.read("b")).toBeUndefined();
  await otherTab.write("a", { heightM: 2 });
  expect(await folder.read("a")).toEqual({ heightM: 2 });
  await otherTab.remove("a");
  expect(await folder.read("a")).toBeUndefined();
});
