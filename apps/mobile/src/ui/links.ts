import { router } from "expo-router";
import { Linking } from "react-native";
import { type LinkProps, linkProps } from "@/platform/link";
import { attempt } from "./attempt";

/** Spread on a pressable or a text, to lead to one of the app's screens. */
export const toScreen = (address: string): LinkProps => linkProps(address, () => router.push(address));

/** The same, to a page outside the app. */
export const toWebPage = (url: string): LinkProps =>
  linkProps(url, () => attempt(() => Linking.openURL(url)));
