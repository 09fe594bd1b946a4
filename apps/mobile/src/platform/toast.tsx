import * as Burnt from "burnt";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

/** The system's toast is a pill of one short line on iOS, and two lines for two seconds on Android. */
const SYSTEM_TOAST_CHARACTERS = Platform.OS === "ios" ? 20 : 40;
const NOTICING_MS = 3000;
const READING_MS_PER_CHARACTER = 60;
const HEADER_HEIGHT = 68;

const useBanner = create<{ text: string; isError: boolean } | null>(() => null);

/** Holds main buttons. A browser shows toasts above it; here the banner is at the top. */
export const Footer = View;

/** A failure, or anything that the system's toast would cut short, gets a banner that wraps and stays to be read. */
export function toast(text: string, preset: "done" | "error" = "done"): void {
  const isError = preset === "error";
  if (!isError && text.length <= SYSTEM_TOAST_CHARACTERS) {
    Burnt.toast({ title: text, preset, duration: 3, haptic: "success" });
    return;
  }
  useBanner.setState({ text, isError }, true);
  AccessibilityInfo.announceForAccessibility(text);
}

/** Draws the banner. Each window needs one: the app's, and a modal's. */
export function Toaster(): ReactElement | null {
  const banner = useBanner();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!banner) return;
    const shownMs = NOTICING_MS + banner.text.length * READING_MS_PER_CHARACTER;
    const hiding = setTimeout(() => useBanner.setState(null, true), shownMs);
    return () => clearTimeout(hiding);
  }, [banner]);
  if (!banner) return null;
  const [backgroundColor, color] = banner.isError
    ? [colors.error, colors.onError]
    : [colors.onSurface, colors.surface];
  return (
    <View aria-hidden style={[styles.stage, { top: top + HEADER_HEIGHT }]}>
      <View style={[styles.banner, { backgroundColor }]}>
        <Text variant="bodyLarge" style={{ color }}>
          {banner.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: "absolute", left: 16, right: 16, alignItems: "center", pointerEvents: "none" },
  banner: { maxWidth: 560, borderRadius: 14, paddingHorizontal: 16, paddingVertical: 12 },
});
