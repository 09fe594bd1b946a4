import { currentWords } from "@/i18n/words";
import { askPositionPermission, currentFix, type Fix } from "@/platform/position";
import { toast } from "@/platform/toast";

/** For a tap on "my position": asks for permission if need be, and tells the person why when it gives null. */
export async function locate(): Promise<Fix | null> {
  const isAllowed = (await askPositionPermission()) === "granted";
  const fix = isAllowed ? await currentFix() : null;
  if (!fix) toast(currentWords().t(isAllowed ? "map.noFix" : "map.denied"), "error");
  return fix;
}
