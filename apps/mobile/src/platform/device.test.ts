import NetInfo from "@react-native-community/netinfo";
import { File } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";
import { sha256 } from "./crypto";
import { deviceLanguageTags } from "./deviceLocale";
import { keyValue } from "./keyValue";
import { linkProps } from "./link";
import { exclusively } from "./otherTabs";
import { secrets } from "./secrets";
import { serverUrl } from "./serverUrl";
import { shareFile } from "./shareFile";
import { onWake } from "./wake";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "de-CH" }, { languageTag: "fr-CH" }],
}));

test("secrets go to the keychain and not to MMKV", () => {
  expect(secrets.get("session")).toBeUndefined();
  secrets.set("session", "token");
  expect(SecureStore.getItem("session")).toBe("token");
  expect(keyValue.keys()).toEqual([]);
});

test("small records are kept by key", () => {
  keyValue.set("drafts/a", "one");
  expect([keyValue.keys(), keyValue.get("drafts/a")]).toEqual([["drafts/a"], "one"]);
  keyValue.remove("drafts/a");
  expect(keyValue.get("drafts/a")).toBeUndefined();
});

test("the server's address is a build setting", () => {
  expect(serverUrl).toBe("https://topo.example.test");
});

test("languages come in the device's order", () => {
  expect(deviceLanguageTags()).toEqual(["de-CH", "fr-CH"]);
});

test("a hash is hexadecimal with its leading zeros", async () => {
  expect(await sha256(new TextEncoder().encode("abc"))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("a shared file reaches the share sheet with its content and type", async () => {
  await shareFile({
    name: "echo.gpx",
    mimeType: "application/gpx+xml",
    uti: "com.topografix.gpx",
    content: "<gpx/>",
  });
  const [uri, options] = shareAsync.mock.calls[0];
  expect(await new File(uri).text()).toBe("<gpx/>");
  expect(options).toMatchObject({ mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" });
});

test("a link is followed at a press", () => {
  const follow = jest.fn();
  linkProps("/canyon/a", follow).onPress();
  expect(follow).toHaveBeenCalledTimes(1);
});

test("exclusive work takes turns, also after a failure", async () => {
  const steps = [];
  const work = (name) => async () => {
    steps.push(`${name} starts`);
    await new Promise((resolve) => setTimeout(resolve));
    steps.push(`${name} ends`);
    if (name === "a") throw new Error("failed");
  };
  await Promise.allSettled([exclusively("job", work("a")), exclusively("job", work("b"))]);
  expect(steps).toEqual(["a starts", "a ends", "b starts", "b ends"]);
});

test("the app wakes when the network returns or it comes to the front", () => {
  const listener = jest.fn();
  onWake(listener);
  const [network] = NetInfo.addEventListener.mock.lastCall;
  const [, appState] = AppState.addEventListener.mock.lastCall;
  for (const isConnected of [true, false]) network({ isConnected });
  appState("background");
  expect(listener).not.toHaveBeenCalled();
  network({ isConnected: true });
  appState("active");
  expect(listener).toHaveBeenCalledTimes(2);
});
