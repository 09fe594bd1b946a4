import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { choosePhotos } from "@/testing/reports";
import { pickPhotos } from "./photos";

test("cancelling gives nothing, and the picker is told how many to allow", async () => {
  expect(await pickPhotos(2)).toEqual([]);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: ["images"], allowsMultipleSelection: true, selectionLimit: 2 }),
  );
});

test.each([
  ["4000x3000", "jpeg 1600x1200"],
  ["3000x4000", "jpeg 1200x1600"],
  ["800x600", "jpeg 800x600"],
])("a photo of %s becomes %s, and leaves no copy behind", async (size, expected) => {
  choosePhotos(size);
  const [photo] = await pickPhotos(1);
  expect(atob(await photo.shrink(1600))).toBe(expected);
  expect(new File(Paths.cache, "saved.jpg").exists).toBe(false);
});

test("what is not an image is refused, and its native memory freed", async () => {
  choosePhotos("<gpx/>");
  const [photo] = await pickPhotos(1);
  await expect(photo.shrink(1600)).rejects.toThrow();
  expect(ImageManipulator.manipulate.mock.results.at(-1).value.release).toHaveBeenCalled();
});
