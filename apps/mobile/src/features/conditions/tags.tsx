import {
  type AnchorState,
  type Conditions,
  daysSince,
  isAgeUnknown,
  isOldReport,
  isRecentWarning,
  isWaterLevelStale,
  type Observation,
  WATER_LEVELS,
  type WaterLevel,
  warningKind,
} from "@canyon-topo/core";
import { mdiAlert } from "@mdi/js";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { today } from "@/i18n/dates";
import { useWords, type Words } from "@/i18n/words";
import { Box } from "@/platform/plain";
import { Muted } from "@/ui/layout";
import { Tag } from "@/ui/Tag";
import { type Tone, useTheme } from "@/ui/theme";

// Nothing here is green: a report never says that a canyon is safe.
export const WATER_TONES: Record<WaterLevel, Tone> = {
  dry: "water",
  low: "water",
  normal: "water",
  high: "caution",
  dangerous: "danger",
};
export const ANCHOR_TONES: Record<AnchorState, Tone> = {
  good: "neutral",
  worn: "caution",
  damaged: "danger",
  missing: "danger",
  unknown: "neutral",
};

/** One bar for a dry canyon, five for a dangerous one. */
export function LevelBars({
  level,
  color,
  size = 12,
}: {
  level: WaterLevel;
  color: string;
  size?: number;
}): ReactElement {
  return (
    <View aria-hidden style={[styles.bars, { gap: size / 8 }]}>
      {WATER_LEVELS.map((step, index) => (
        <Box
          key={step}
          style={{
            width: size / 4,
            height: (size * (index + 2)) / 6,
            borderRadius: 1,
            backgroundColor: color,
            opacity: index <= WATER_LEVELS.indexOf(level) ? 1 : 0.25,
          }}
        />
      ))}
    </View>
  );
}

export function WaterTag({ level, visitDate }: { level: WaterLevel; visitDate: string }): ReactElement {
  return (
    <LevelTag level={level} tone={isWaterLevelStale(visitDate, today()) ? "neutral" : WATER_TONES[level]} />
  );
}

const LevelTag = memo(function LevelTag({ level, tone }: { level: WaterLevel; tone: Tone }): ReactElement {
  const { t } = useWords();
  const color = useTheme().palette.tone[tone].text;
  const label = t(`canyon.water.${level}`);
  return (
    <View accessible role="img" aria-label={t("conditions.waterIs", { level: label })} style={styles.shrink}>
      <Tag tone={tone} label={label} figure={<LevelBars level={level} color={color} />} />
    </View>
  );
});

export function AnchorTag({ state }: { state: AnchorState }): ReactElement {
  return <Tag tone={ANCHOR_TONES[state]} label={useWords().t(`conditions.anchors.${state}`)} />;
}

export function WarningTag({ report }: { report: Observation }): ReactElement | null {
  const { t } = useWords();
  const kind = warningKind(report);
  return kind && <Tag tone="danger" icon={mdiAlert} label={t(`conditions.warning.${kind}`)} />;
}

/** "3 Jan · 3 days ago". An old visit has its date alone. */
export function describeVisit(visitDate: string, { t, dates }: Words): string {
  if (isOldReport(visitDate, today()) || isAgeUnknown(visitDate, today())) return dates.day(visitDate);
  const count = daysSince(visitDate, today());
  // Below 0, it is already tomorrow where the canyon is.
  const age =
    count <= 0 ? t("common.today") : count === 1 ? t("common.yesterday") : t("common.daysAgo", { count });
  return `${dates.day(visitDate)} · ${age}`;
}

export function VisitDate({ visitDate }: { visitDate: string }): ReactElement {
  const words = useWords();
  return (
    <>
      <Muted small>{describeVisit(visitDate, words)}</Muted>
      {isOldReport(visitDate, today()) && <Tag label={words.t("conditions.old")} />}
    </>
  );
}

export function recentWarning({ latestWarning }: Conditions): Conditions["latestWarning"] {
  return latestWarning && isRecentWarning(latestWarning.visitDate, today()) ? latestWarning : null;
}

/** What a list row says of a canyon's reports, as items for a `Row`. */
export function ConditionsLine({ conditions }: { conditions: Conditions }): ReactElement {
  const { t, dates } = useWords();
  const { latestReportDate, latestWaterLevel } = conditions;
  const warning = recentWarning(conditions);
  const isSaidAlready =
    warning?.kind === "dangerous_water" &&
    latestWaterLevel === "dangerous" &&
    warning.visitDate === latestReportDate &&
    !isWaterLevelStale(latestReportDate, today());
  return (
    <>
      {latestReportDate && latestWaterLevel ? (
        <>
          <WaterTag level={latestWaterLevel} visitDate={latestReportDate} />
          <VisitDate visitDate={latestReportDate} />
        </>
      ) : (
        !warning && <Muted small>{t("conditions.none")}</Muted>
      )}
      {warning && !isSaidAlready && (
        <Tag
          icon={mdiAlert}
          tone={warning.kind === "under_review" ? "caution" : "danger"}
          label={`${t(`conditions.warning.${warning.kind}`)} · ${dates.day(warning.visitDate)}`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end" },
  shrink: { flexShrink: 1 },
});
