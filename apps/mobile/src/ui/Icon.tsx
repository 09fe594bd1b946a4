import { memo, type ReactElement } from "react";
import { Glyph } from "@/platform/Glyph";
import { useTheme } from "./theme";

type Props = {
  /** Path data on a 24 × 24 grid, such as an import from @mdi/js.  */
  path: string;
  size?: number;
  color?: string;
};

/** Decoration only: whatever shows an icon also says it in words. */
export const Icon = memo(function Icon({ path, size = 24, color }: Props): ReactElement {
  const { palette } = useTheme();
  return <Glyph path={path} size={size} color={color ?? palette.text} />;
});
