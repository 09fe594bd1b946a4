import { expect, test } from "vitest";
import { readConfig } from "../config";
import { serverForFile } from "../testing/server";

const fingerprint = Array(32).fill("AB").join(":");
const server = await serverForFile({
  settings: { IOS_APP_ID: "ABCDE12345.org.canyontopo.app", ANDROID_CERT_SHA256: fingerprint.toLowerCase() },
});

test("the operator's iOS app may open links to canyons, and no others", async () => {
  const { headers, body } = await server.call("GET", "/.well-known/apple-app-site-association");
  expect(headers["content-type"]).toContain("application/json");
  expect(body.applinks.details).toEqual([
    { appIDs: ["ABCDE12345.org.canyontopo.app"], components: [{ "/": "/canyon/*" }] },
  ]);
});

test("Android is given the fingerprints in capitals, as it compares them", async () => {
  const { body } = await server.call("GET", "/.well-known/assetlinks.json");
  expect(body).toMatchObject([
    { target: { package_name: "org.canyontopo.app", sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

test("a bundle id without its team, or a SHA-1 fingerprint, is refused at start", () => {
  const settings = { IOS_APP_ID: "org.canyontopo.app", ANDROID_CERT_SHA256: fingerprint.slice(0, 59) };
  expect(() => readConfig(settings)).toThrow(/^IOS_APP_ID must .*; ANDROID_CERT_SHA256 must /);
});
