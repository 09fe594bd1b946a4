import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { fileUri } from "./files";
import { FONT_RANGES } from "./mapAssets";

const RANGE_COUNT = 256;

/** The address at which the map opens a stored archive. */
export const archiveUrl = (path: string): string => `pmtiles://${fileUri(path)}`;

/**
 * Unpacks the label font, and gives its address. One range that fails to load blanks a whole tile,
 * so every range gets a file, empty where the font has nothing.
 */
export async function installFont(): Promise<string> {
  // Named by its content, so that an app with other ranges unpacks its own.
  const folder = new Directory(Paths.document, "font", Object.keys(FONT_RANGES).join("_"));
  const fileOf = (range: string): File => new File(folder, "noto", `${range}.pbf`);
  const finished = new File(folder, "finished");
  if (!finished.exists) {
    for (let index = 0; index < RANGE_COUNT; index++) {
      fileOf(`${index * 256}-${index * 256 + 255}`).create({ intermediates: true, overwrite: true });
    }
    for (const [range, module] of Object.entries(FONT_RANGES)) {
      const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
      fileOf(range).write(await new File(localUri ?? uri).bytes());
    }
    finished.create();
  }
  return `${folder.uri.replace(/\/$/, "")}/{fontstack}/{range}.pbf`;
}
