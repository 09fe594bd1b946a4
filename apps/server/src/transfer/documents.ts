import { type CanyonInput, canyonInputSchema, idSchema } from "@canyon-topo/core";
import { Refusal, refuse } from "../http/refusal";
import { DOCUMENT_BYTES, malformed } from "../http/validation";
import { MEGABYTE } from "../units";
import { linesOf } from "./lines";

export type Document = { line: number; id: string; input: CanyonInput };
export type OnBadLine = (line: number, refusal: Refusal) => void;

const documentSchema = canyonInputSchema.extend({ id: idSchema });
const utf8 = new TextDecoder("utf-8", { fatal: true });

const BATCH = 500;
const BATCH_BYTES = 4 * MEGABYTE;

/** The well-formed documents of a file, a batch at a time. Blank lines are passed over. */
export async function* documentsIn(
  file: AsyncIterable<Buffer>,
  onBadLine: OnBadLine,
): AsyncIterable<Document[]> {
  const lineOfId = new Map<string, number>();
  let batch: Document[] = [];
  let batchBytes = 0;
  for await (const { number: line, bytes } of linesOf(file, DOCUMENT_BYTES)) {
    const document = readLine(bytes);
    if (!document) continue;
    if (document instanceof Refusal) {
      onBadLine(line, document);
      continue;
    }
    const { id, ...input } = document;
    const first = lineOfId.get(id);
    if (first) {
      onBadLine(line, refuse("id_taken", "transfer.repeatedId", { line: first }));
      continue;
    }
    lineOfId.set(id, line);
    batchBytes += bytes?.length ?? 0;
    if (batch.push({ line, id, input }) < BATCH && batchBytes < BATCH_BYTES) continue;
    yield batch;
    batch = [];
    batchBytes = 0;
  }
  if (batch.length > 0) yield batch;
}

function readLine(bytes: Buffer | null): (CanyonInput & { id: string }) | Refusal | null {
  if (!bytes) return refuse("too_large", "transfer.tooLong", { megabytes: DOCUMENT_BYTES / MEGABYTE });
  let value: unknown;
  try {
    const text = utf8.decode(bytes).trim();
    if (!text) return null;
    value = JSON.parse(text);
  } catch {
    return refuse("invalid", "transfer.notJson");
  }
  if (!value || typeof value !== "object" || Array.isArray(value))
    return refuse("invalid", "transfer.notJson");
  const { data, error } = documentSchema.safeParse(value, { reportInput: true });
  return error ? malformed(error) : data;
}
