/** Longer than the gap between most people's keys. Work that would slow typing waits this long after the last. */
export const TYPING_PAUSE_MS = 500;
