import type { ReactElement } from "react";
import { ActivityIndicator, type ActivityIndicatorProps, View } from "react-native";
import { useTheme } from "./theme";

type Props = Pick<ActivityIndicatorProps, "color" | "size" | "style"> & {
  /** Left out, screen readers pass it by. */
  label?: string;
};

/** The platform's own. In a browser Paper's is drawn by script at every frame, which slows what it waits for. */
export function Spinner({ label, ...look }: Props): ReactElement {
  const { palette } = useTheme();
  // A phone's indicator ignores `aria-` props, which a View translates.
  return (
    <View accessible={Boolean(label)} role="progressbar" aria-label={label} aria-hidden={!label}>
      <ActivityIndicator aria-hidden color={palette.primary} {...look} />
    </View>
  );
}
