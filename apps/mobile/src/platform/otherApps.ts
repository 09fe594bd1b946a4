import type { LatLng } from "@canyon-topo/core";
import { Linking, Platform } from "react-native";

function system(): string {
  if (Platform.OS !== "web") return Platform.OS;
  if (/Android/.test(navigator.userAgent)) return "android";
  return /iPhone|iPad/.test(navigator.userAgent) ? "ios" : "computer";
}

/** On Android the person picks the app, which may be one with offline maps. */
export async function openExternalMaps({ lat, lng }: LatLng): Promise<void> {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const links: Record<string, string> = {
    android: `geo:${place}?q=${place}`,
    ios: `https://maps.apple.com/?daddr=${place}&dirflg=d`,
  };
  await Linking.openURL(links[system()] ?? `https://www.google.com/maps/dir/?api=1&destination=${place}`);
}

/** Opens the dialler with the number in it. */
export async function call(number: string): Promise<void> {
  await Linking.openURL(`tel:${number}`);
}

/** Opens a new text message, for the person to address and send. */
export async function writeTextMessage(body: string): Promise<void> {
  await Linking.openURL(`sms:${system() === "ios" ? "&" : "?"}body=${encodeURIComponent(body)}`);
}

/** Null in a browser, where no page may open the settings. */
export const openSettings: (() => Promise<void>) | null =
  Platform.OS === "web" ? null : () => Linking.openSettings();
