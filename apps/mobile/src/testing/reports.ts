import { reportListSchema } from "@canyon-topo/core";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import copy from "@/storage/frozen/guide-reports.1.json";

/** A published report on `canyonDocument()`, as the server gives it. */
export const reportDocument = (changes = {}) => ({ ...copy.data.reports[0], ...changes });
export const reportList = (changes = {}) => reportListSchema.parse({ ...copy.data, ...changes });

/** The next use of the photo picker gives a file with each of these contents, such as "4000x3000". */
export function choosePhotos(...contents) {
  const assets = contents.map((content, index) => {
    const file = new File(Paths.cache, `IMG_${index}.heic`);
    file.create({ overwrite: true });
    file.write(content);
    return { uri: file.uri, fileName: file.name };
  });
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
}
