import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "navigation";
// Both reject on Android while the app has no window, and then there is no screen to keep on.
const ignore = (): void => {};

/** Keeps the screen on. Returns the way to let it sleep again. */
export function keepAwake(): () => void {
  activateKeepAwakeAsync(TAG).catch(ignore);
  return () => void deactivateKeepAwake(TAG).catch(ignore);
}
