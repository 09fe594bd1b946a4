import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "./theme";

type Props = {
  /** Path data on a 24 × 24 grid, such as an import from @mdi/js. Paper's `icon` props take the same. */
  path: string;
  size?: number;
  color?: string;
};

/** Decoration only: whatever shows an icon also says it in words. */
export function Icon({ path, size = 24, color }: Props): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: "none" }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={color ?? palette.text} />
      </Svg>
    </View>
  );
}
