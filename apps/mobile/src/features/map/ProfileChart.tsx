import { METRES_PER_FOOT, roundStep } from "@canyon-topo/core";
import { type Profile, type ProfilePoint, thinRun } from "@canyon-topo/core/profile";
import { type ReactElement, useMemo, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";
import { useWords } from "@/i18n/words";
import { useTheme } from "@/ui/theme";

type Props = Profile & {
  heights: NonNullable<Profile["heights"]>;
  height: number;
  picked: ProfilePoint | null;
  onPick(point: ProfilePoint): void;
};

const [LEFT, TOP, BOTTOM] = [52, 8, 17];
/** A flat outing must look flat. */
const LEAST_SPAN_M = 50;

/** Height along the whole outing. Touching it picks a point, which the map then shows. */
export function ProfileChart({ legs, totalM, heights, height, picked, onPick }: Props): ReactElement {
  const { t, units, measures } = useWords();
  const { palette, fonts } = useTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(1, width - LEFT);
  const runs = useMemo(
    () =>
      legs.flatMap(({ segment, runs }) =>
        runs.map((run) => ({ segment, points: thinRun(run, totalM / plotWidth) })),
      ),
    [legs, totalM, plotWidth],
  );

  const unitM = units === "metric" ? 1 : METRES_PER_FOOT;
  const spanM = Math.max(LEAST_SPAN_M, heights.highM - heights.lowM) * 1.08;
  const floorM = heights.lowM - spanM * 0.06;
  const stepM = roundStep(spanM / 1.6 / unitM) * unitM;
  const levels = [0, 1, 2, 3]
    .map((index) => (Math.ceil(floorM / stepM) + index) * stepM + 0)
    .filter((level) => level <= floorM + spanM);
  const base = height - BOTTOM;
  const x = (alongM: number): number => LEFT + (alongM / totalM) * plotWidth;
  const y = (ele: number): number => base - ((ele - floorM) / spanM) * (base - TOP);

  const pick = ({ nativeEvent: { locationX } }: GestureResponderEvent): void => {
    const away = ({ alongM }: ProfilePoint): number => Math.abs(x(alongM) - locationX);
    onPick(
      runs.flatMap(({ points }) => points).reduce((best, point) => (away(point) < away(best) ? point : best)),
    );
  };
  const altitude = (metres: number): string => measures.height(Math.round(metres));
  const figure = { fontSize: 12, fill: palette.muted, fontFamily: fonts.bodySmall.fontFamily };

  return (
    <View
      accessible
      role="img"
      aria-label={t("map.profile.label", {
        low: altitude(heights.lowM),
        high: altitude(heights.highM),
        distance: measures.distance(totalM),
      })}
      style={[styles.chart, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={pick}
      onResponderMove={pick}
    >
      <Svg width={width} height={height}>
        {levels.map((level) => (
          <G key={level}>
            <Line x1={LEFT} x2={width} y1={y(level)} y2={y(level)} stroke={palette.line} />
            <Text {...figure} x={LEFT - 5} y={y(level) + 4} textAnchor="end">
              {measures.height(level)}
            </Text>
          </G>
        ))}
        {runs.map(({ segment, points }) => {
          const line = `M${points.map(({ alongM, ele }) => `${x(alongM).toFixed(1)} ${y(ele).toFixed(1)}`).join("L")}`;
          const colour = palette.leg[segment];
          return (
            <G key={`${segment}${points[0]?.alongM}`}>
              <Path d={`${line}V${base}H${x(points[0]?.alongM ?? 0)}z`} fill={colour} fillOpacity={0.2} />
              <Path d={line} fill="none" stroke={colour} strokeWidth={2.5} strokeLinejoin="round" />
            </G>
          );
        })}
        <Line x1={LEFT} x2={width} y1={base} y2={base} stroke={palette.outline} />
        <Text {...figure} x={LEFT} y={height - 2}>
          {measures.number(0)}
        </Text>
        <Text {...figure} x={width} y={height - 2} textAnchor="end">
          {measures.distance(totalM)}
        </Text>
        {picked && (
          <G>
            <Line x1={x(picked.alongM)} x2={x(picked.alongM)} y1={TOP} y2={base} stroke={palette.text} />
            <Circle cx={x(picked.alongM)} cy={y(picked.ele)} r={4.5} fill={palette.text} />
            <Text
              {...figure}
              x={LEFT + plotWidth / 2}
              y={height - 2}
              textAnchor="middle"
              fontWeight="700"
              fill={palette.text}
            >
              {t("map.profile.at", {
                height: altitude(picked.ele),
                distance: measures.distance(picked.alongM),
              })}
            </Text>
          </G>
        )}
      </Svg>
    </View>
  );
}

// A touch is measured from the view that it lands on, so that must be the chart and none of its shapes.
const styles = StyleSheet.create({ chart: { pointerEvents: "box-only", userSelect: "none" } });
