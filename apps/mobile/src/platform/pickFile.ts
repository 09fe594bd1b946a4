import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export type PickedFile = { name: string; sizeBytes: number; read(): Promise<Uint8Array> };

/** Null when the person cancels. Any type is offered, because phones seldom know GPX and would grey it out. */
export async function pickFile(): Promise<PickedFile | null> {
  // The picker copies the file to the cache: what another app provides may not be readable in place.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { name: asset.name, sizeBytes: asset.size ?? copy.size, read: () => copy.bytes() };
}
