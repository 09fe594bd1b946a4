import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { pickFile } from "./pickFile";

test("a picked file is read from its copy, and cancelling gives nothing", async () => {
  expect(await pickFile()).toBeNull();
  const copy = new File(Paths.cache, "copy.gpx");
  copy.create();
  copy.write("<gpx/>");
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: "Day.gpx", uri: copy.uri }] });
  const { name, sizeBytes, read } = await pickFile();
  expect([name, sizeBytes, new TextDecoder().decode(await read())]).toEqual(["Day.gpx", 6, "<gpx/>"]);
});
