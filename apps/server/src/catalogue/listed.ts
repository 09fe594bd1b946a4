import type { CanyonSummary } from "@canyon-topo/core";
import { type Prepared, prepareBytes } from "../http/prepared";

/** A summary with its JSON, after a comma. Serialising a page would cost more than finding it. */
export type Listed = CanyonSummary & { bytes: Uint8Array };

const utf8 = new TextEncoder();

/** They share one block outside the heap. Not one of Node's pool, all of which a single summary would keep alive. */
export function toListed(summaries: readonly CanyonSummary[]): Listed[] {
  const texts = summaries.map((summary) => `,${JSON.stringify(summary)}`);
  const block = utf8.encode(texts.join(""));
  let end = 0;
  return summaries.map((summary, at) => {
    const start = end;
    end += Buffer.byteLength(texts[at] as string);
    return { bytes: block.subarray(start, end), ...summary };
  });
}

/** The reply that `canyonListSchema` describes. */
export function prepareList(version: number, canyons: readonly Listed[], next: string | null): Prepared {
  return prepareBytes(
    Buffer.concat([
      Buffer.from(`{"version":${version},"canyons":[`),
      ...canyons.map(({ bytes }, at) => (at === 0 ? bytes.subarray(1) : bytes)),
      Buffer.from(`],"next":${JSON.stringify(next)}}`),
    ]),
    version,
  );
}
