import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { installFont } from "./mapFiles";

test("the font is unpacked once, with a file for all 256 ranges, and again if that was cut short", async () => {
  const bundled = new File(Paths.cache, "range.pbf");
  bundled.create();
  bundled.write(Uint8Array.of(1, 2, 3));
  const downloadAsync = jest.fn(async () => ({ localUri: bundled.uri }));
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync });

  downloadAsync.mockRejectedValueOnce(new Error("No space left on device"));
  await expect(installFont()).rejects.toThrow("No space");
  const address = await installFont();
  expect(address).toMatch(/^file:\/\/\//);
  const fileOf = (first) =>
    new File(address.replace("{fontstack}", "noto").replace("{range}", `${first}-${first + 255}`));
  for (let first = 0; first < 65_536; first += 256) expect(fileOf(first).exists).toBe(true);
  expect([...(await fileOf(256).bytes())]).toEqual([1, 2, 3]);
  expect([...(await fileOf(65_280).bytes())]).toEqual([]);

  downloadAsync.mockClear();
  expect(await installFont()).toBe(address);
  expect(downloadAsync).not.toHaveBeenCalled();
});
