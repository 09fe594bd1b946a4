import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** `uti` is Apple's name for the type. */
export type OutgoingFile = { name: string; mimeType: string; uti: string; content: string };

/** Hands a file to the person: the share sheet on a phone, a download in a browser. */
export async function shareFile({ name, mimeType, uti, content }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}
