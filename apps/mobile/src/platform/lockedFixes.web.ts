// A browser gives no position to a page that is out of sight.
export const hasLockedFixes: boolean = false;
export async function startLockedFixes(): Promise<void> {}
export async function stopLockedFixes(): Promise<void> {}
