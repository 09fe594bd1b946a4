import { type Outgoing, outbox } from "./outbox";

/** What waits in the outbox, newest first: all of it, or one canyon's. */
export function usePending(canyonId?: string): Outgoing[] {
  return Object.values(outbox.use())
    .filter((item) => !item.withdrawn && (canyonId === undefined || item.canyonId === canyonId))
    .sort((a, b) => b.writtenAt.localeCompare(a.writtenAt));
}
