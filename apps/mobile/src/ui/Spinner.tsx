import type { ReactElement } from "react";
import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";
import { useTheme } from "./theme";

/** The platform's own. In a browser Paper's is drawn by script at every frame, which slows what it waits for. */
export function Spinner(props: ActivityIndicatorProps): ReactElement {
  return <ActivityIndicator accessible role="progressbar" color={useTheme().palette.primary} {...props} />;
}
