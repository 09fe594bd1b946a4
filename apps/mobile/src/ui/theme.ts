import { StyleSheet, type TextStyle, useColorScheme } from "react-native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme as usePaperTheme } from "react-native-paper";
import { settings } from "@/storage/settings";

export type Tone = "neutral" | "good" | "water" | "caution" | "danger" | "alarm";
type Pair = { background: string; text: string };

const light = {
  background: "#F7F6F1",
  card: "#FFFFFF",
  bar: "#E7EBE6",
  text: "#17211F",
  muted: "#525D5A",
  line: "#DDE0D9",
  outline: "#727C79",
  primary: "#0B5C66",
  onPrimary: "#FFFFFF",
  selected: "#CFE7E8",
  onSelected: "#06363C",
  error: "#B3261E",
  grade: { vertical: "#F3DFCF", aquatic: "#D3E7F8", commitment: "#E4E6E0" },
  leg: { approach: "#D9731A", descent: "#1F7FD1", return: "#7A4BB0" },
  rain: { fallen: "#1668B0", forecast: "#5A9BD8", thunder: "#B35C00" },
  topo: {
    rock: "#E6DCC9",
    strata: "#D5C8AF",
    edge: "#453A2B",
    water: "#3F92D8",
    rope: "#D9531A",
    danger: "#B3261E",
  },
  tone: {
    neutral: { background: "#E4E6E0", text: "#2B3533" },
    good: { background: "#DCEFE2", text: "#17632F" },
    water: { background: "#D3E7F8", text: "#0D4A85" },
    caution: { background: "#FFE9C7", text: "#6B3E00" },
    danger: { background: "#FBD9D6", text: "#9C1C15" },
    alarm: { background: "#B3261E", text: "#FFFFFF" },
  } satisfies Record<Tone, Pair>,
};

const dark: typeof light = {
  background: "#111716",
  card: "#1C2423",
  bar: "#232D2B",
  text: "#E6ECE9",
  muted: "#A9B5B1",
  line: "#313C3A",
  outline: "#84918D",
  primary: "#7FD0DA",
  onPrimary: "#00363D",
  selected: "#16494F",
  onSelected: "#CFEFF2",
  error: "#FFB4AB",
  grade: { vertical: "#523722", aquatic: "#1B3E5C", commitment: "#353E3B" },
  leg: { approach: "#F29A4A", descent: "#5FB0F2", return: "#B793E6" },
  rain: { fallen: "#7CC0F7", forecast: "#3C79AD", thunder: "#FFC15E" },
  topo: {
    rock: "#38342B",
    strata: "#4B4538",
    edge: "#D9CDB4",
    water: "#4FA3E8",
    rope: "#FF9457",
    danger: "#FF8A80",
  },
  tone: {
    neutral: { background: "#313A38", text: "#DCE3E0" },
    good: { background: "#193D26", text: "#A5E3B8" },
    water: { background: "#173854", text: "#B3DAFB" },
    caution: { background: "#48320C", text: "#FFDCA3" },
    danger: { background: "#571C18", text: "#FFC9C3" },
    alarm: { background: "#C4342B", text: "#FFFFFF" },
  },
};

const bold = { fontWeight: "700" } as const;
/** What differs from Material's type scale. */
const TYPE_SCALE = {
  displaySmall: {},
  headlineMedium: bold,
  headlineSmall: bold,
  titleLarge: { ...bold, fontSize: 20, lineHeight: 26 },
  titleMedium: { ...bold, fontSize: 17 },
  titleSmall: { ...bold, fontSize: 15 },
  labelLarge: { fontSize: 15 },
  labelMedium: { fontSize: 13, lineHeight: 18 },
  bodyLarge: {},
  bodyMedium: {},
  bodySmall: { fontSize: 13, lineHeight: 18 },
};

export type TextVariant = keyof typeof TYPE_SCALE;
export type Theme = MD3Theme & { palette: typeof light; texts: Record<TextVariant, TextStyle> };

function themeOf(base: MD3Theme, palette: typeof light): Theme {
  const common = { color: palette.text, letterSpacing: 0, textAlign: "left", writingDirection: "ltr" };
  const texts = Object.entries(TYPE_SCALE).map(([name, changes]) => [
    name,
    { ...base.fonts[name as TextVariant], ...common, ...changes },
  ]);
  return {
    ...base,
    palette,
    // As a style sheet, so that a browser gets each as classes and need not work it out for every text.
    texts: StyleSheet.create(Object.fromEntries(texts)),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.selected,
      onPrimaryContainer: palette.onSelected,
      secondary: palette.primary,
      secondaryContainer: palette.selected,
      onSecondaryContainer: palette.onSelected,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.bar,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.line,
      error: palette.error,
      backdrop: "rgba(8, 16, 15, 0.55)",
      elevation: {
        level0: "transparent",
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
        level4: palette.bar,
        level5: palette.bar,
      },
    },
  };
}

const themes = { light: themeOf(MD3LightTheme, light), dark: themeOf(MD3DarkTheme, dark) };

/** The theme that the settings and the device ask for. Screens read it with `useTheme`. */
export function useChosenTheme(): Theme {
  const chosen = settings.use(({ theme }) => theme);
  const device = useColorScheme() === "dark" ? "dark" : "light";
  return themes[chosen === "device" ? device : chosen];
}

export const useTheme = (): Theme => usePaperTheme<Theme>();

export const TOUCH_TARGET = 48;
/** Lines longer than this are hard to read on a laptop. */
export const READING_WIDTH = 760;
