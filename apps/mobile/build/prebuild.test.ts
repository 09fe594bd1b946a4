import { execFile } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { DOMParser } from "@xmldom/xmldom";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { serverAddress } from "./serverAddress";

const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: "Android gives the precise position only with this",
  ACCESS_FINE_LOCATION: "The map, navigation and Emergency",
  ACCESS_NETWORK_STATE: "Waiting reports are sent when the network returns",
  ACCESS_WIFI_STATE: "NetInfo and MapLibre ask for it, to tell the kind of network",
  FOREGROUND_SERVICE: "Navigation with the screen locked",
  FOREGROUND_SERVICE_LOCATION: "Navigation with the screen locked",
  INTERNET: "The server",
  MODIFY_AUDIO_SETTINGS: "The off-track alarm",
  RECEIVE_BOOT_COMPLETED: "Locked-screen fixes arrive as persisted jobs, which Android refuses without it",
  VIBRATE: "The off-track alarm",
};
const IOS_PERMISSIONS = ["NSLocationWhenInUseUsageDescription", "NSPhotoLibraryUsageDescription"];

const app = join(import.meta.dirname, "..");
const nodeModules = join(app, "../../node_modules");
const copy = mkdtempSync(join(tmpdir(), "prebuild-"));
afterAll(() => rmSync(copy, { recursive: true }));
afterEach(() => vi.unstubAllEnvs());
for (const name of ["app.json", "package.json", "assets", "build"]) {
  cpSync(join(app, name), join(copy, name), { recursive: true });
}
symlinkSync(nodeModules, join(copy, "node_modules"), "junction");

const env = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_PUBLIC_SERVER_URL: "https://topo.example.test/",
};
async function expo(tool, ...args) {
  const command = [join(nodeModules, "expo/bin", tool), ...args];
  return (await promisify(execFile)(process.execPath, command, { cwd: copy, env })).stdout;
}
const [linked] = await Promise.all([
  expo("autolinking", "react-native-config", "--platform", "android", "--json").then(JSON.parse),
  expo("cli", "prebuild", "--no-install"),
]);
const modules = JSON.parse(await expo("autolinking", "search", "--platform", "android", "--json"));

const read = (path) => readFileSync(join(copy, path), "utf8");
const elements = (xml, tag) => [
  ...new DOMParser().parseFromString(xml, "text/xml").getElementsByTagName(tag),
];
const manifest = read("android/app/src/main/AndroidManifest.xml");

function plist(path) {
  const entries = elements(read(path), "key").map((key) => {
    let value = key.nextSibling;
    while (value.nodeType !== value.ELEMENT_NODE) value = value.nextSibling;
    return [key.textContent, value.textContent.trim().split(/\s*\n\s*/)];
  });
  return Object.fromEntries(entries);
}

test("Android asks only for what is used, once the libraries' own manifests are merged in", () => {
  const libraries = [
    ...Object.values(linked.dependencies).map(({ root }) => root),
    ...Object.values(modules).map(({ path }) => path),
  ]
    .map((folder) => join(folder, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((file) => readFileSync(file, "utf8"));
  const uses = [manifest, ...libraries].flatMap((xml) => elements(xml, "uses-permission"));
  const nameOf = (use) => use.getAttribute("android:name").replace("android.permission.", "");
  const removed = uses.filter((use) => use.getAttribute("tools:node") === "remove").map(nameOf);
  const asked = new Set(uses.map(nameOf).filter((name) => !removed.includes(name)));
  expect([...asked].sort()).toEqual(Object.keys(ANDROID_PERMISSIONS));
  // From androidx.biometric, which Gradle fetches for the keychain.
  expect(removed).toEqual(expect.arrayContaining(["USE_BIOMETRIC", "USE_FINGERPRINT"]));
});

test("iOS asks only for what is used, and says why in English and French", () => {
  const info = plist("ios/CanyonTopo/Info.plist");
  // The development client's own, which a build phase strips from a release.
  expect(info.NSLocalNetworkUsageDescription[0]).toContain("Expo Dev Launcher");
  const asked = Object.keys(info).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
  expect(asked).toEqual(IOS_PERMISSIONS);
  expect(info.UIBackgroundModes).toEqual(["audio", "location"]);

  const [english, french] = ["en", "fr"].map((language) => {
    const strings = read(`ios/CanyonTopo/Supporting/${language}.lproj/InfoPlist.strings`);
    return asked.map((key) => strings.match(`${key} = "(.+)";`)[1]);
  });
  expect(english).toEqual(asked.map((key) => info[key][0]));
  expect(french.filter((reason) => english.includes(reason))).toEqual([]);
});

test("links to canyons on the server open the app", () => {
  const entitlements = plist("ios/CanyonTopo/CanyonTopo.entitlements");
  expect(entitlements).toEqual({ "com.apple.developer.associated-domains": ["applinks:topo.example.test"] });
  const [verified] = elements(manifest, "intent-filter").filter((it) =>
    it.hasAttribute("android:autoVerify"),
  );
  const [data] = verified.getElementsByTagName("data");
  const link = ["scheme", "host", "pathPrefix"].map((name) => data.getAttribute(`android:${name}`));
  expect(link).toEqual(["https", "topo.example.test", "/canyon/"]);
});

test.each([
  ["", /^Set EXPO_PUBLIC_SERVER_URL/],
  ["topo.example.org", /an address with no path, such as https/],
  ["https://example.org/topo", /an address with no path/],
  ["http://192.168.1.20:8080", /must start with https/],
])("a release for the server %j is refused", (address, reason) => {
  vi.stubEnv("EXPO_PUBLIC_SERVER_URL", address);
  expect(() => serverAddress({ isRelease: true })).toThrow(reason);
});
