import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { GlyphProps } from "./Glyph.types";

/** A filled shape that neither touches nor screen readers meet. */
export function Glyph({ path, size, color }: GlyphProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: "none" }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={color} />
      </Svg>
    </View>
  );
}
