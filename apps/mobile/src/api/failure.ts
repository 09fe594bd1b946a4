import type { ErrorReply } from "@canyon-topo/core";
import { currentWords } from "@/i18n/words";
import { NewerDataError } from "@/storage/format";

/** The server answered, and said no. Its message is already in the reader's language. */
export class Refused extends Error {
  readonly code: string;
  readonly problems: string[];

  constructor(
    readonly status: number,
    reply: ErrorReply,
  ) {
    super(reply.message);
    this.code = reply.code;
    this.problems = reply.problems ?? [];
  }
}

/** No usable answer came: no network, a stall, or something that is not our server, such as a hotel's portal. */
export class Unreachable extends Error {
  constructor(readonly reason: "unreachable" | "badReply" | "damaged" = "unreachable") {
    super(reason);
  }
}

/** Whether the same request may succeed later. */
export function isTemporary(error: unknown): boolean {
  return (
    error instanceof Unreachable ||
    (error instanceof Refused && (error.status >= 500 || error.status === 429))
  );
}

/** The server no longer has it, or no longer shows it to this person. */
export function isGone(error: unknown): boolean {
  return error instanceof Refused && (error.status === 404 || error.status === 410);
}

/** Why something failed, as one line for the person. */
export function describeFailure(error: unknown): string {
  const { t } = currentWords();
  if (error instanceof Refused) return error.problems.length > 0 ? error.problems.join("\n") : error.message;
  if (error instanceof Unreachable) return t(`common.failure.${error.reason}`);
  return t(error instanceof NewerDataError ? "common.failure.newerData" : "common.failure.device");
}
