import type { MessageValues, Translate } from "@canyon-topo/core";
import type { ServerKey } from "../messages";

/** A sentence, before the reader's language is known. */
type Sentence = { key: ServerKey; values?: MessageValues } | ((t: Translate<ServerKey>) => string);

export function tell(sentence: Sentence, t: Translate<ServerKey>): string {
  return typeof sentence === "function" ? sentence(t) : t(sentence.key, sentence.values);
}

/** A request that is turned down on purpose. Thrown inside a write, it stores nothing. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly sentences: readonly Sentence[],
    readonly retryAfterS?: number,
  ) {
    super(code);
  }
}

const STATUS_OF = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  banned: 403,
  moderated: 403,
  not_found: 404,
  stale_version: 409,
  id_taken: 409,
  gone: 410,
  too_large: 413,
  broken_rule: 422,
  internal: 500,
  unavailable: 503,
} as const;

export function refuse(code: keyof typeof STATUS_OF, key: ServerKey, values?: MessageValues): Refusal {
  return new Refusal(STATUS_OF[code], code, [{ key, values }]);
}

export function brokenRules(problems: readonly Sentence[]): Refusal {
  return new Refusal(STATUS_OF.broken_rule, "broken_rule", problems);
}

export function tooSoon(waitMs: number, sentence: Sentence): Refusal {
  return new Refusal(429, "rate_limited", [sentence], Math.max(1, Math.ceil(waitMs / 1000)));
}
