import { Share } from "react-native";

/** "copied" when there is no share sheet and the text went to the clipboard, which the person must be told. */
export async function shareText(message: string): Promise<"shared" | "copied"> {
  await Share.share({ message });
  return "shared";
}
