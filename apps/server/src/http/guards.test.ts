import { expect, test } from "vitest";
import { serverForFile } from "../testing/server";
import { RATE_LIMITS } from "./rateLimits";

const development = await serverForFile();
const direct = await serverForFile({ dev: false, beside: development });
const proxied = await serverForFile({
  dev: false,
  beside: development,
  settings: { TRUST_PROXY: "loopback" },
});

/** The body is malformed, so that nothing but the limit is at work. */
const ask = (server, options) => server.call("POST", "/auth/request", { body: {}, ...options });
const forwardedFor = (addresses) => ({ headers: { "x-forwarded-for": addresses } });

async function useUpLimit(server, optionsAt) {
  for (let count = 0; count < RATE_LIMITS.signIn.max; count++)
    expect((await ask(server, optionsAt(count))).status).toBe(400);
  return ask(server, optionsAt(255));
}

test("a forged forwarding header does not evade a rate limit", async () => {
  expect(await useUpLimit(direct, (count) => forwardedFor(`192.0.2.${count}`))).toMatchObject({
    status: 429,
    body: { code: "rate_limited" },
    headers: { "retry-after": expect.stringMatching(/^\d+$/) },
  });
  expect((await ask(direct, { remoteAddress: "198.51.100.1" })).status).toBe(400);
  await direct.ok("GET", "/canyons");
});

test("behind a trusted proxy, the address that it adds is the one that counts", async () => {
  expect((await useUpLimit(proxied, (count) => forwardedFor(`192.0.2.${count}, 198.51.100.1`))).status).toBe(
    429,
  );
  expect((await ask(proxied, forwardedFor("198.51.100.2"))).status).toBe(400);
});

test("every write has a limit, counted before the token is checked", async () => {
  const statuses = [];
  for (let count = 0; count <= RATE_LIMITS.write.max; count++)
    statuses.push((await direct.call("POST", "/flags")).status);
  expect(statuses.slice(-2)).toEqual([401, 429]);
});

test("development has no rate limits", async () => {
  expect((await useUpLimit(development, () => ({}))).status).toBe(400);
});

test("only development answers another origin, and only one on this machine", async () => {
  const allowed = async (server, origin) =>
    (await server.call("GET", "/health", { headers: { origin } })).headers["access-control-allow-origin"];
  expect(await allowed(development, "http://localhost:8081")).toBe("http://localhost:8081");
  expect(await allowed(development, "http://localhost.example.test")).toBeUndefined();
  expect(await allowed(direct, "http://localhost:8081")).toBeUndefined();
});

test("any read answers 304 to its own ETag, compressed or not", async () => {
  for (const url of ["/health", "/catalogue", "/canyons", "/openapi.json"]) {
    const headers = { "accept-encoding": "gzip" };
    const { etag } = (await direct.call("GET", url, { headers })).headers;
    expect(
      await direct.call("GET", url, { headers: { ...headers, "if-none-match": `"other", ${etag}` } }),
    ).toMatchObject({ status: 304, body: "" });
  }
});
