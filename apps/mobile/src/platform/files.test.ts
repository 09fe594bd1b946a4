import { File, Paths } from "expo-file-system";
import { files, fileUri } from "./files";

function leaveBehind(path, content) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true });
  file.write(content);
}

test("files are written, replaced, listed and removed, under documents", async () => {
  await files.write("guides/a.json", "first");
  await files.write("guides/a.json", "Écho");
  await files.write("guides/b.bin", Uint8Array.of(0, 255));
  expect(await files.readText("guides/a.json")).toBe("Écho");
  expect([...(await files.readBytes("guides/b.bin"))]).toEqual([0, 255]);
  expect(fileUri("guides/b.bin")).toBe(`${Paths.document.uri}guides/b.bin`);

  await files.remove("guides/a.json");
  await files.remove("guides/never.json");
  expect(await files.readText("guides/a.json")).toBeUndefined();
  expect(await files.list("guides")).toEqual(["guides/b.bin"]);
  expect(await files.list("nothing")).toEqual([]);
});

test("a write that fails leaves the old content and nothing else", async () => {
  await files.write("full/a.json", "old");
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });
  await expect(files.write("full/a.json", "new")).rejects.toThrow("No space");
  expect(await files.readText("full/a.json")).toBe("old");
  expect(new File(Paths.document, "full/a.json.unfinished").exists).toBe(false);
});

test("an app killed while writing keeps the old content, and one killed while replacing gets the new", async () => {
  await files.write("killed/a.json", "old");
  leaveBehind("killed/a.json.unfinished", "ne");
  leaveBehind("killed/b.json.finished", "new");
  expect(await files.list("killed")).toEqual(["killed/a.json", "killed/b.json"]);
  expect(await files.readText("killed/a.json")).toBe("old");
  expect(await files.readText("killed/b.json")).toBe("new");
});
