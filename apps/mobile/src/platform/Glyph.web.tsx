import type { ReactElement } from "react";
import type { GlyphProps } from "./Glyph.types";

const STYLE = { flexShrink: 0, pointerEvents: "none", position: "relative" } as const;

/** The browser's own elements: react-native-svg's cost several times as much, and a list has hundreds. */
export function Glyph({ path, size, color }: GlyphProps): ReactElement {
  return (
    <svg aria-hidden="true" width={size} height={size} viewBox="0 0 24 24" style={STYLE}>
      <path d={path} fill={color} />
    </svg>
  );
}
