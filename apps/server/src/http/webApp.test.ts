import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { brotliCompressSync, brotliDecompressSync } from "node:zlib";
import { expect, test } from "vitest";
import { folderForFile } from "../testing/folders";
import { serverForFile } from "../testing/server";

const root = await folderForFile();
const files = {
  "secret.txt": "outside",
  "web/index.html": "<p>app</p>",
  "web/sw.js": "// worker",
  "web/_expo/entry-1a2b.js": "// entry",
  "web/_expo/entry-1a2b.js.br": brotliCompressSync("// entry"),
};
for (const [name, content] of Object.entries(files)) {
  mkdirSync(dirname(join(root, name)), { recursive: true });
  writeFileSync(join(root, name), content);
}
const server = await serverForFile({ webDir: join(root, "web") });
const visit = (url, headers) => server.call("GET", url, { headers: { accept: "text/html,*/*", ...headers } });

test.each(["/", "/map", "/canyon/abc?tab=topo", "/report/x", "/legal/privacy", "/sign-in"])(
  "%s opens the app",
  async (url) => {
    expect(await visit(url)).toMatchObject({
      status: 200,
      body: "<p>app</p>",
      headers: { "cache-control": "no-cache", "content-type": expect.stringContaining("text/html") },
    });
  },
);

test.each(["/canyons/a/b/c", "/me/nothing", "/_expo/old-0000.js"])(
  "%s is a JSON 404, even in a browser",
  async (url) => {
    expect(await visit(url)).toMatchObject({ status: 404, body: { code: "not_found" } });
  },
);

test.each(["/..%2fsecret.txt", "/_expo/%2e%2e/%2e%2e/secret.txt", "/%00", "/%zz"])(
  "%s reads nothing outside the app",
  async (url) => {
    const { status, bytes } = await server.call("GET", url);
    expect([400, 404]).toContain(status);
    expect(Object.keys(JSON.parse(bytes))).toEqual(expect.arrayContaining(["code", "message"]));
  },
);

test("hashed files are kept for ever and sent compressed, and the service worker is always checked", async () => {
  const { headers, bytes } = await visit("/_expo/entry-1a2b.js", { "accept-encoding": "gzip, br" });
  expect(headers).toMatchObject({
    "cache-control": "public, max-age=31536000, immutable",
    "content-encoding": "br",
  });
  expect(brotliDecompressSync(bytes).toString()).toBe("// entry");
  const worker = await visit("/sw.js");
  expect(worker.headers["cache-control"]).toBe("no-cache");
  expect((await visit("/sw.js", { "if-none-match": worker.headers.etag })).status).toBe(304);
});

test("the policy allows no inline or evaluated script, and works over plain HTTP", async () => {
  const { headers } = await visit("/");
  expect(headers["content-security-policy"]).toContain("script-src 'self';");
  expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
  expect(headers["x-content-type-options"]).toBe("nosniff");
});

test("data, and errors, may be neither run, framed nor sniffed", async () => {
  for (const path of ["/canyons", "/canyons/nothing", "/%zz"]) {
    expect((await visit(path, { accept: "application/json" })).headers).toMatchObject({
      "content-security-policy": "default-src 'none';frame-ancestors 'none'",
      "x-content-type-options": "nosniff",
      "strict-transport-security": expect.stringContaining("max-age"),
    });
  }
});
