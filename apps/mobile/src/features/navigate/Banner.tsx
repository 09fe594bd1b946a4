import { mdiClose } from "@mdi/js";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "@/i18n/words";
import { IconButton } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { readingColumn } from "@/ui/layout";
import { goBack } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { type Tone, useTheme } from "@/ui/theme";

/** "compact" is for when what matters is below it, "large" for a glance from the wheel. */
const TITLES = { compact: "headlineSmall", usual: "headlineMedium", large: "displaySmall" } as const;

export type BannerProps = {
  icon: string;
  /** Turns the icon clockwise from north, which is up on the map. */
  bearingDeg?: number;
  title: string;
  text?: string;
  tone?: Tone;
  size?: keyof typeof TITLES;
  /** In the place of the button that leaves. */
  action?: { icon: string; label: string; onPress(): void };
};

/** What to do now, across the top of the screen. */
export const Banner = memo(function Banner({
  icon,
  bearingDeg = 0,
  title,
  text,
  tone,
  size = "usual",
  action,
}: BannerProps): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const { top } = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const { background, text: color } = tone
    ? palette.tone[tone]
    : { background: palette.selected, text: palette.onSelected };
  const compact = size === "compact";
  const isAlarm = tone === "alarm";
  return (
    <View style={{ backgroundColor: background, paddingTop: top }}>
      {isAlarm && isInFront && <StatusBar style="light" />}
      <View style={[styles.row, compact && styles.compact, readingColumn]}>
        <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
          <Icon path={icon} size={compact ? 28 : 48} color={color} />
        </View>
        <View style={styles.words}>
          {/* Only the title is an alert: the distance under it changes every second. */}
          <View key={tone} role={isAlarm ? "alert" : undefined}>
            <Text
              variant={TITLES[size]}
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={1.4}
              style={{ color, fontWeight: "700" }}
            >
              {title}
            </Text>
          </View>
          {text ? (
            <Text maxFontSizeMultiplier={1.5} style={[compact ? styles.compactText : styles.text, { color }]}>
              {text}
            </Text>
          ) : null}
        </View>
        <IconButton
          color={color}
          {...(action ?? { icon: mdiClose, label: t("navigate.leave"), onPress: goBack })}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 92,
    paddingVertical: 10,
    paddingLeft: 16,
    paddingRight: 4,
  },
  compact: { minHeight: 56, paddingVertical: 4 },
  words: { flex: 1 },
  compactText: { fontSize: 16, lineHeight: 21 },
  text: { fontSize: 19, lineHeight: 25 },
});
