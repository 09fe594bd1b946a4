export function keepAwake(): () => void {
  // A browser refuses when the page is hidden or the battery low, and lets go whenever the page is hidden.
  const request = (): Promise<WakeLockSentinel | null> | undefined =>
    navigator.wakeLock?.request("screen").catch(() => null);
  let held = request();
  const renew = (): void => {
    if (document.visibilityState === "visible") held = request();
  };
  document.addEventListener("visibilitychange", renew);
  return () => {
    document.removeEventListener("visibilitychange", renew);
    void held?.then((lock) => lock?.release());
  };
}
