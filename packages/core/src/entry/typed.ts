import type { CoreKey, Message } from "../messages/translate";

/** What a field's text means, or why it cannot be told. */
export type Typed<Value> = { ok: true; value: Value } | { ok: false; message: Message };

export function refuse(key: CoreKey): Typed<never> {
  return { ok: false, message: { key } };
}

/** Lower case on one line, with the marks that keyboards and word processors substitute put back. */
export function plainTyping(text: string): string {
  return text
    .replace(/\p{Cf}/gu, "")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−‐‑–—]/g, "-")
    .normalize("NFKC")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}
