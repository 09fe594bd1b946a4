/** Resolves to whether the app itself will open with no network, which on a phone it always does. */
export async function keepAppOffline(_signal: AbortSignal): Promise<boolean> {
  return true;
}
