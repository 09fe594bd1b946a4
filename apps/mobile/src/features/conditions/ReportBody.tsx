import type { Observation, Obstacle } from "@canyon-topo/core";
import { obstacleTitle } from "@canyon-topo/core/topo";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useWords, type Words } from "@/i18n/words";
import { Box } from "@/platform/plain";
import { Muted, Row } from "@/ui/layout";
import { Tag } from "@/ui/Tag";
import { Text } from "@/ui/Text";
import { Photos, type ShownPhoto } from "./Photos";
import { AnchorTag, VisitDate, WarningTag, WaterTag } from "./tags";

/** "4 · Rappel 28 m", as in the topo. */
export function nameObstacle(obstacles: readonly Obstacle[], id: string | null, words: Words): string | null {
  const index = obstacles.findIndex((obstacle) => obstacle.id === id);
  const obstacle = obstacles[index];
  return obstacle ? `${index + 1} · ${obstacleTitle(obstacle, words)}` : null;
}

type Props = {
  observation: Observation;
  /** Who wrote it, or, away from its canyon, where. */
  heading: string;
  photos: readonly ShownPhoto[];
  obstacles?: readonly Obstacle[];
  isNew?: boolean;
  menu?: ReactNode;
};

/** What a report says, wherever it is shown whole. */
export function ReportBody({
  observation,
  heading,
  photos,
  obstacles = [],
  isNew,
  menu,
}: Props): ReactElement {
  const words = useWords();
  const { t, measures } = words;
  const { visitDate, waterLevel, anchorState, text, obstacleId, descended, waterTempC } = observation;
  const obstacle = nameObstacle(obstacles, obstacleId, words);
  const details = [
    !descended && t("conditions.onlySeen"),
    waterTempC !== null && t("conditions.temperature", { degrees: measures.number(waterTempC, 1) }),
  ].filter(Boolean);
  return (
    <>
      <Box style={styles.top}>
        <Box style={styles.who}>
          <Text variant="titleSmall">{heading}</Text>
          <Row style={styles.tags}>
            <VisitDate visitDate={visitDate} />
            {isNew && <Tag tone="water" label={t("conditions.new")} />}
          </Row>
        </Box>
        {menu ? <Box style={styles.menu}>{menu}</Box> : null}
      </Box>
      <Row style={styles.tags}>
        {waterLevel !== "dangerous" && <WarningTag report={observation} />}
        <WaterTag level={waterLevel} visitDate={visitDate} />
        <AnchorTag state={anchorState} />
      </Row>
      {obstacle ? <Text variant="labelLarge">{t("conditions.atObstacle", { obstacle })}</Text> : null}
      <Text variant="bodyLarge" selectable>
        {text}
      </Text>
      {details.length > 0 && <Muted small>{details.join(" · ")}</Muted>}
      <Photos photos={photos} />
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "flex-start" },
  who: { flex: 1, gap: 2 },
  menu: { marginTop: -10, marginRight: -12 },
  tags: { rowGap: 4 },
});
