import type { Picture } from "@canyon-topo/core/topo";
import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/ui/theme";
import { inksOf } from "./inks";

type Props = { picture: Picture; width: number; height: number };

/** A line wider than the layout reckoned runs into the margin, rather than wrapping onto the next label. */
const OVERRUN = 80;

/**
 * Hidden from screen readers: whatever shows a picture also says it in words. A tap or a keystroke lays the whole
 * topo out again but changes few pictures, so they are compared by content.
 */
export const PictureView = memo(
  Painting,
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
);

function Painting({ picture, width, height }: Props): ReactElement {
  const { palette, fonts } = useTheme();
  const inks = inksOf(palette);
  return (
    <View aria-hidden style={[styles.picture, { width, height }]}>
      <Svg width={width} height={height}>
        {picture.shapes.map(({ d, fill, stroke, width: strokeWidth, dash, transform }, index) => (
          <Path
            key={index}
            d={d}
            fill={fill ? inks[fill] : "none"}
            stroke={stroke && inks[stroke]}
            strokeWidth={strokeWidth}
            strokeDasharray={dash}
            strokeLinecap="round"
            strokeLinejoin="round"
            transform={transform}
          />
        ))}
      </Svg>
      {picture.labels.map((label) => (
        <Text
          key={`${label.x} ${label.y}`}
          // The layout has already applied the system's text size.
          allowFontScaling={false}
          style={{
            position: "absolute",
            left: label.x,
            top: label.y,
            width: label.width + OVERRUN,
            color: inks[label.ink],
            fontFamily: fonts.bodyMedium.fontFamily,
            fontSize: label.size,
            fontWeight: label.bold ? "700" : "400",
            lineHeight: label.lineHeight,
          }}
        >
          {label.lines.join("\n")}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { overflow: "hidden", pointerEvents: "none" } });
