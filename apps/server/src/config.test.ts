import { resolve } from "node:path";
import { expect, test } from "vitest";
import { readConfig } from "./config";

test("with no settings: the embedded database in ./data, and no proxy believed", () => {
  expect(readConfig({ DATABASE_URL: "", SMTP_URL: " " })).toMatchObject({
    dev: false,
    dataDir: resolve("data"),
    databaseUrl: null,
    smtpUrl: null,
    trustProxy: [],
    basemap: expect.stringMatching(/^https:.*\.pmtiles$/),
  });
});

test("settings are read as people type them", () => {
  const env = {
    MODERATORS: " Ana@Example.test, bo@example.test,",
    TRUST_PROXY: "loopback, 10.0.0.0/8",
    BASEMAP: "package.json",
    TERRAIN: "off",
    WEATHER_URL: "off",
  };
  expect(readConfig(env)).toMatchObject({
    moderators: new Set(["ana@example.test", "bo@example.test"]),
    trustProxy: ["loopback", "10.0.0.0/8"],
    basemap: resolve("package.json"),
    terrain: null,
    weatherUrl: null,
  });
});

test("one line names every bad setting, and repeats no value", () => {
  const env = {
    DATABASE_URL: "mysql://user:hunter2@localhost/db",
    SMTP_URL: "localhost:25",
    MAIL_FROM: "nobody",
    MODERATORS: "ana",
    TRUST_PROXY: "true",
    LOG_LEVEL: "loud",
    BASEMAP: "no/such.pmtiles",
    TERRAIN: "package.json/under-a-file",
    WEATHER_URL: "ftp://localhost",
  };
  expect(() => readConfig(env)).toThrow(new RegExp(`^${Object.keys(env).join(" must .*; ")} must .*$`));
  expect(() => readConfig(env)).not.toThrow(/hunter2/);
});
