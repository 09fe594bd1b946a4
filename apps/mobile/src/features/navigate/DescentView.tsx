import { describeObstacles } from "@canyon-topo/core/topo";
import { mdiExitRun, mdiFormatListNumbered } from "@mdi/js";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { ShortReport } from "@/features/conditions/ShortReport";
import { useReports } from "@/features/conditions/useReports";
import { TopoDrawing } from "@/features/topo/TopoDrawing";
import { useWords } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Card, Muted, Page, readingColumn } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { Banner } from "./Banner";
import { describeEscapeBehind, describeEscapesAhead, type EscapeWords } from "./escapeWords";
import { LEGS } from "./legs";
import { Flag, ObstacleCard } from "./ObstacleCard";
import { markObstacle, switchLeg } from "./outing";
import { type LegViewProps, Panel } from "./Panel";

export function DescentView({ canyon, outing }: LegViewProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { obstacles } = canyon;
  const described = useMemo(() => describeObstacles(obstacles, words), [obstacles, words]);
  const [showsTopo, setShowsTopo] = useState(false);
  const { reports } = useReports(canyon);
  const at = outing.mark?.index ?? 0;
  const [current, next] = [at, at + 1].map((index) => {
    const [obstacle, said] = [obstacles[index], described[index]];
    return obstacle && said && { type: obstacle.type, words: said };
  });
  const escapes = describeEscapesAhead(obstacles, described, at, words);
  const behind = describeEscapeBehind(obstacles, described, at, words);
  const forbiddenLater = described.slice(at + 2).find(({ forbidden }) => forbidden)?.forbidden;

  // After the escapes, which a long report must not push off a locked screen.
  const newestReportOn = (index: number): ReactElement | undefined => {
    const report = reports.find(({ obstacleId }) => obstacleId === obstacles[index]?.id);
    return (
      report && (
        <Card title={t("navigate.descent.reported", { number: index + 1 })}>
          <ShortReport report={report} />
        </Card>
      )
    );
  };

  const moveTo = (index: number): void => {
    setShowsTopo(false);
    void attempt(() => markObstacle(index));
  };
  return (
    <>
      <Banner
        size="compact"
        // Here too, because the cards below can push it out of sight and a locked screen does not scroll.
        text={escapes[0] ? `${t("topo.legend.escape")} · ${escapes[0].where}` : t("navigate.escape.none")}
        icon={LEGS.descent.icon}
        title={
          current
            ? t("navigate.descent.count", { number: at + 1, total: obstacles.length })
            : t("topo.empty.title")
        }
      />
      {showsTopo ? (
        <View style={[styles.fill, readingColumn]}>
          <TopoDrawing
            obstacles={obstacles}
            selectedId={obstacles[at]?.id}
            onSelect={(id) => moveTo(obstacles.findIndex((obstacle) => obstacle.id === id))}
          />
        </View>
      ) : (
        <Page key={at} style={styles.page}>
          {current && <ObstacleCard {...current} />}
          {escapes.map((exit) => exit.isHere && <EscapeFlag key={exit.where} {...exit} />)}
          {behind?.isWithinReach && <EscapeFlag {...behind} />}
          {forbiddenLater && <Flag tone="alarm" text={forbiddenLater.summary} />}
          {newestReportOn(at)}
          {next && (
            <ObstacleCard
              {...next}
              caption={[t("navigate.descent.following", { number: at + 2 }), next.words.distance]
                .filter(Boolean)
                .join(" · ")}
            />
          )}
          {escapes.map((exit) => !exit.isHere && <EscapeFlag key={exit.where} {...exit} />)}
          {newestReportOn(at + 1)}
          <Muted small>{t("topo.banks")}</Muted>
        </Page>
      )}
      <Panel
        canyon={canyon}
        leg="descent"
        aside={
          <Button
            mode="text"
            icon={mdiFormatListNumbered}
            label={t(showsTopo ? "navigate.descent.hideTopo" : "navigate.descent.showTopo")}
            onPress={() => setShowsTopo(!showsTopo)}
          />
        }
      >
        <View style={styles.steps}>
          <BigButton label={t("navigate.descent.back")} disabled={at === 0} onPress={() => moveTo(at - 1)} />
          <BigButton
            main
            label={t(next ? "navigate.descent.next" : "navigate.next.return")}
            onPress={() => (next ? moveTo(at + 1) : attempt(() => switchLeg("return")))}
          />
        </View>
      </Panel>
    </>
  );
}

function EscapeFlag({ title, where, note }: EscapeWords): ReactElement {
  return <Flag tone="good" icon={mdiExitRun} text={title} more={note ? `${where}\n${note}` : where} />;
}

type BigButtonProps = { label: string; main?: boolean; disabled?: boolean; onPress(): void };

/** For a cold hand in a glove. */
function BigButton({ label, main, disabled, onPress }: BigButtonProps): ReactElement {
  const { palette } = useTheme();
  const [backgroundColor, color] = main
    ? [palette.primary, palette.onPrimary]
    : [palette.selected, palette.onSelected];
  return (
    <TouchableRipple
      borderless
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.big, { backgroundColor, flex: main ? 3 : 2, opacity: disabled ? 0.4 : 1 }]}
    >
      <Text
        variant={main ? "headlineMedium" : "titleLarge"}
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { padding: 12, gap: 10 },
  steps: { flexDirection: "row", gap: 8 },
  big: { minHeight: 84, borderRadius: 20, justifyContent: "center", paddingHorizontal: 8 },
  label: { textAlign: "center" },
});
