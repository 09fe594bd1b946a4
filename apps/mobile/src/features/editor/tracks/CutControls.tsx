import { formatDuration, PLACES, SEGMENTS } from "@canyon-topo/core";
import type { Outing } from "@canyon-topo/core/recording";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "@/i18n/words";
import { Choices } from "@/ui/Chip";
import { Muted, Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { type Cutting, SUGGESTIONS } from "../draft/format";
import { toggled } from "../fields/choosing";
import { formStyles } from "../Panes";
import { CutSlider } from "./CutSlider";

/** The fields that each suggestion fills. */
export const SUGGESTED = {
  places: PLACES,
  times: ["approachMin", "descentMin", "returnMin"],
  drop: ["dropM"],
} as const;

type Props = { cutting: Cutting; outing: Outing; onChange(changes: Partial<Cutting>): void };

export function CutControls({ cutting, outing, onChange }: Props): ReactElement {
  const { t, measures } = useWords();
  const { recording, cuts, taken, waypoints, takenWaypoints } = cutting;
  const [first, second] = cuts;
  const values = { ...outing, ...outing.places };
  const waypointIds = waypoints.map(({ id }) => id);
  const waypointName = (id: string): string => {
    const index = waypointIds.indexOf(id);
    return waypoints[index]?.name || t("editor.numbered.pois", { number: index + 1 });
  };
  return (
    <>
      {cutting.rough && <Notice text={t("editor.day.rough")} />}
      <Row>
        {SEGMENTS.map((segment) => {
          const minutes = outing[`${segment}Min`];
          return (
            <View key={segment} style={formStyles.shortField}>
              <Muted small>{t(`canyon.segment.${segment}`)}</Muted>
              <Text variant="titleSmall">
                {measures.distance(outing.lengthsM[segment])}
                {minutes !== null && ` · ${formatDuration(minutes)}`}
              </Text>
            </View>
          );
        })}
      </Row>
      <View>
        <CutSlider
          label={t("editor.day.startCut")}
          colors={["approach", "descent"]}
          value={first}
          alongM={recording.alongM}
          onChange={(at) => onChange({ cuts: [Math.min(at, second - 1), second] })}
        />
        <CutSlider
          label={t("editor.day.endCut")}
          colors={["descent", "return"]}
          value={second}
          alongM={recording.alongM}
          onChange={(at) => onChange({ cuts: [first, Math.max(at, first + 1)] })}
        />
      </View>
      <Choices
        label={t("editor.day.take")}
        options={SUGGESTIONS.filter((group) => SUGGESTED[group].some((field) => values[field] !== null))}
        name={(group) => t(`editor.day.${group}`, { drop: measures.height(outing.dropM ?? 0) })}
        value={taken}
        onPress={(group) => onChange({ taken: toggled(SUGGESTIONS, taken, group) })}
      />
      {waypoints.length > 0 && (
        <Choices
          label={t("editor.day.waypoints")}
          options={waypointIds}
          name={waypointName}
          value={takenWaypoints}
          onPress={(id) => onChange({ takenWaypoints: toggled(waypointIds, takenWaypoints, id) })}
        />
      )}
    </>
  );
}
