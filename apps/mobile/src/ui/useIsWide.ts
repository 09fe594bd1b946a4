import { useWindowDimensions } from "react-native";

const WIDE_SCREEN = 900;

/** Whether there is room for two panes side by side. */
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_SCREEN;
