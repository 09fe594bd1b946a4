import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { startServer } from "./server";

export { expect };

const record = (name, data) => ({ name: `canyon-topo\\${name}`, value: JSON.stringify({ format: 1, data }) });

export const test = base.extend({
  /** Environment for the server, such as BASEMAP. */
  serverSettings: [{}, { option: true }],

  /** A real server of this test's own, with an empty database. */
  server: async ({ serverSettings }, use) => {
    const folder = await mkdtemp(join(tmpdir(), "canyon-topo-e2e-"));
    await cp(process.env.EMPTY_DATA_DIR, folder, { recursive: true });
    const server = await startServer(folder, serverSettings);
    await use(server);
    await server.stop();
    await rm(folder, { recursive: true });
  },

  /**
   * Opens the app on a new device, past the safety notice unless `fresh`, and signed in when given a `session`.
   * Other options go to the browser context. An uncaught error or a policy violation fails the test.
   */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (path = "/", { session, fresh, settings, ...options } = {}) => {
      const defaults = { safetyNoticeRead: true, language: "device", units: "metric", theme: "device" };
      const localStorage = fresh ? [] : [record("settings", { ...defaults, ...settings })];
      if (session) localStorage.push(record("session", session));
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (error) => faults.push(error.error().stack));
      context.on("console", (message) => {
        if (message.text().includes("Content Security Policy")) faults.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Cuts the network, once the service worker holds the app. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  await page.context().setOffline(true);
}

/** Screens further back in the stack stay in the page, hidden. */
export const shown = (page, text, options) => page.getByText(text, options).filter({ visible: true });
export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
export const choice = (page, name) => page.getByRole("radio", { name, exact: true });
export const openTab = (page, name) => page.getByRole("tab", { name, exact: true }).click();
