import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { onTestFinished } from "vitest";

/**
 * Serves `bytes` by range on loopback. Tests change `bytes`, or set `fault`, which is asked of each
 * request with its offset and may answer "error", "stall", "cut" or "whole".
 */
export async function rangeHost(bytes, { etags = true } = {}) {
  const host = { bytes, offsets: [], fault: (_offset) => undefined, url: "" };
  const tags = new WeakMap();
  const server = createServer((request, response) => {
    const [start, last] = request.headers.range.match(/\d+/g).map(Number);
    host.offsets.push(start);
    const fault = host.fault(start);
    if (fault === "stall") return;
    if (fault === "error") return response.writeHead(500).end();
    if (fault === "whole") return response.end(host.bytes);
    if (start >= host.bytes.length) return response.writeHead(416).end();
    const part = host.bytes.subarray(start, last + 1);
    if (!tags.has(host.bytes)) tags.set(host.bytes, createHash("md5").update(host.bytes).digest("hex"));
    response.writeHead(206, {
      "content-range": `bytes ${start}-${start + part.length - 1}/${host.bytes.length}`,
      "content-length": part.length,
      ...(etags && { etag: `"${tags.get(host.bytes)}"` }),
    });
    if (fault === "cut") response.write(part.subarray(0, 5), () => response.destroy());
    else response.end(part);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  host.url = `http://127.0.0.1:${server.address().port}/map.pmtiles?key=secret`;
  return host;
}

/** A fault that spares the archive's head and its first `count` other reads. */
export function afterReads(count, fault) {
  let reads = 0;
  return (offset) => (offset > 0 && ++reads > count ? fault() : undefined);
}
