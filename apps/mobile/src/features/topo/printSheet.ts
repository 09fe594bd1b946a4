import { type Canyon, formatDuration, SEGMENTS } from "@canyon-topo/core";
import { type SheetFacts, sheetHtml } from "@canyon-topo/core/sheet";
import { describeCheck } from "@/features/canyon/access";
import { factsOf } from "@/features/canyon/Facts";
import { figuresOf } from "@/features/canyon/Figures";
import { GRADE_AXES, gradeCode } from "@/features/canyon/GradeBadge";
import { describeRope } from "@/features/canyon/rope";
import type { CanyonView } from "@/features/canyon/useCanyon";
import { today } from "@/i18n/dates";
import type { Words } from "@/i18n/words";
import { print } from "@/platform/print";

type Copy = Pick<CanyonView, "withdrawn" | "latestVersion">;

/** Made on the device, so that it works with no signal. */
export async function printSheet(canyon: Canyon, copy: Copy, onScreen: Words): Promise<void> {
  // A laminated sheet outlives the year, so its dates always name it.
  const day = (date: string): string => `${onScreen.dates.monthDay(date.slice(5))} ${date.slice(0, 4)}`;
  const words = { ...onScreen, dates: { ...onScreen.dates, day } };
  const { t } = words;
  const isRestricted =
    canyon.access === "restricted" || canyon.access === "closed" || canyon.closedPeriod !== null;
  const access = describeAccess(canyon, words);
  const equipment = canyon.equipment.join(", ") || t("overview.noEquipment");
  const facts: SheetFacts = {
    grade: GRADE_AXES.map((axis) => gradeCode(canyon, axis)).join(" "),
    figures: [
      ...figuresOf(canyon, words).map(({ name, value, atLeast, detail }) => ({
        name,
        value: value && atLeast ? `${t("overview.atLeast")} ${value}` : (value ?? t("common.unknown")),
        detail,
      })),
      timeFigure(canyon, words),
    ],
    rope: [canyon.ropeM && t("overview.rope.name"), describeRope(canyon, words)].filter(Boolean).join(" "),
    warnings: [...(isRestricted ? [access] : []), ...warningsOf(canyon, copy, words)],
    facts: [
      ...(isRestricted ? [] : [access]),
      // Access is worded for any day of the year, not for today as on Overview.
      ...factsOf({ ...canyon, access: "unknown", accessNote: null, closedPeriod: null }, words).map(
        ([, sentence]) => sentence,
      ),
      t("sheet.equipment", { list: equipment }),
    ],
    edition: [
      canyon.authorNickname && t("overview.author", { nickname: canyon.authorNickname }),
      t("overview.edition", { version: canyon.version, time: day(today(new Date(canyon.updatedAt))) }),
      t("sheet.printed", { day: day(today()) }),
    ]
      .filter(Boolean)
      .join(" · "),
    safety: t("common.safety.short"),
  };
  await print(sheetHtml(canyon, facts, words));
}

function describeAccess(canyon: Canyon, words: Words): string {
  const { t, dates } = words;
  const { access, closedPeriod, accessNote } = canyon;
  const closure = closedPeriod && {
    from: dates.monthDay(closedPeriod.from),
    to: dates.monthDay(closedPeriod.to),
  };
  return [
    !(closure && access === "open") && t(`canyon.access.${access}`),
    closure && t("overview.closedPeriod", closure),
    accessNote,
    describeCheck(canyon, words),
  ]
    .filter(Boolean)
    .join(" · ");
}

function timeFigure(canyon: Canyon, { t }: Words): SheetFacts["figures"][number] {
  const show = (minutes: number | null): string =>
    minutes === null ? t("common.unknown") : formatDuration(minutes);
  const legs = SEGMENTS.map((leg) => `${t(`canyon.segment.${leg}`)} ${show(canyon[`${leg}Min`])}`);
  return { name: t("overview.totalTime"), value: show(canyon.totalMin), detail: legs.join(" · ") };
}

function warningsOf(canyon: Canyon, { withdrawn, latestVersion }: Copy, words: Words): string[] {
  const { t } = words;
  return [
    withdrawn && t("detail.withdrawn"),
    !withdrawn && latestVersion > canyon.version && t("detail.outdated"),
    canyon.status !== "published" && t(`canyon.status.${canyon.status}`),
    canyon.damUpstream && `${t("overview.dam.title")} · ${t("overview.dam.body")}`,
  ].filter((warning) => typeof warning === "string");
}
