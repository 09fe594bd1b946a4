import { type Canyon, minimumRopeM } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useWords, type Words } from "@/i18n/words";
import { Card, Muted } from "@/ui/layout";
import { Text } from "@/ui/Text";

type Figure = { name: string; value: string | null; atLeast?: boolean; detail?: string };

function rappelFigure({ obstacles, longestRappelM }: Canyon, { t, measures }: Words): Figure {
  const rappels = obstacles.filter(({ type }) => type === "rappel");
  const name = t("overview.longestRappel");
  if (rappels.length === 0) return { name, value: t("overview.none") };
  return {
    name,
    value: longestRappelM === null ? null : measures.height(longestRappelM),
    atLeast: rappels.some(({ heightM }) => heightM === null),
    detail: t("overview.rappels", { count: rappels.length }),
  };
}

function ropeFigure({ ropeM, ropeAtLeast, longestRappelM }: Canyon, { t, measures }: Words): Figure {
  const name = t("overview.rope.name");
  if (!ropeM) return { name, value: null, detail: ropeAtLeast ? undefined : t("overview.noRappel") };
  const isMinimum = ropeM === minimumRopeM(longestRappelM ?? 0);
  const strand = measures.ropeNumber(ropeM / 2);
  return {
    name,
    value: measures.rope(ropeM),
    atLeast: ropeAtLeast,
    detail: t(isMinimum ? "overview.rope.minimum" : "overview.rope.stated", { strand }),
  };
}

function dropFigure({ dropM, tracks }: Canyon, { t, measures }: Words): Figure {
  const descent = tracks.find(({ segment }) => segment === "descent");
  return {
    name: t("overview.drop"),
    value: dropM === null ? null : measures.height(dropM),
    detail: descent && t("overview.over", { distance: measures.distance(descent.lengthM) }),
  };
}

/** The three figures on which a rope is chosen. */
export function figuresOf(canyon: Canyon, words: Words): Figure[] {
  return [rappelFigure, ropeFigure, dropFigure].map((figureOf) => figureOf(canyon, words));
}

/** Together they fill a 360 px screen with no name wrapped. */
const WIDTHS = [104, 114, 94];

export function Figures({ canyon }: { canyon: Canyon }): ReactElement {
  const words = useWords();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.figures}>
      {figuresOf(canyon, words).map(({ name, value, atLeast, detail }, index) => (
        <View
          key={name}
          role="group"
          aria-label={name}
          style={[styles.place, { flexBasis: (WIDTHS[index] ?? 0) * fontScale }]}
        >
          <Card style={styles.card}>
            <Muted small>{name}</Muted>
            {atLeast && value ? <Text variant="titleSmall">{words.t("overview.atLeast")}</Text> : null}
            <Text variant={value ? "headlineSmall" : "titleMedium"}>
              {value ?? words.t("common.unknown")}
            </Text>
            {detail ? <Muted small>{detail}</Muted> : null}
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  place: { flexGrow: 1 },
  card: { flexGrow: 1, paddingHorizontal: 8, paddingVertical: 12, gap: 0 },
});
