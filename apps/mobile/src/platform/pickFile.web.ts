import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./pickFile";

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
