import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { type ChosenPhoto, JPEG_QUALITY } from "./photos.types";

async function shrink(uri: string, sidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // Measured here, where it is upright: the picker may give the sides as they are stored.
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > sidePx) {
      image = await context
        .resize(image.width > image.height ? { width: sidePx } : { height: sidePx })
        .renderAsync();
      held.push(image);
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(saved.uri);
    return await file.base64().finally(() => file.delete());
  } finally {
    // A full-size bitmap takes 50 MB or more, and the garbage collector does not see it.
    for (const native of held) native.release();
  }
}

/** Empty when the person cancels. The system's picker needs no permission, and may give more than `most`. */
export async function pickPhotos(most: number): Promise<ChosenPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({
    name: fileName ?? new File(uri).name,
    shrink: (sidePx) => shrink(uri, sidePx),
  }));
}
