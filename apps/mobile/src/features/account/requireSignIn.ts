import { router } from "expo-router";
import { session } from "@/api/session";

let waiting: (() => void)[] = [];

/** Shows sign-in above the current screen, which keeps its state. Resolves, back there, to whether someone is signed in. */
export async function requireSignIn(): Promise<boolean> {
  if (!session.get().token) {
    if (waiting.length === 0) router.push("/sign-in");
    await new Promise<void>((resolve) => waiting.push(resolve));
  }
  return session.get().token !== null;
}

/** The sign-in screen calls this as it closes, however that happens. */
export function onSignInClosed(): void {
  for (const resolve of waiting) resolve();
  waiting = [];
}
