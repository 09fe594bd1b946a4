import { type AccessToday, accessOn, type CanyonSummary } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { today } from "@/i18n/dates";
import { useWords, type Words } from "@/i18n/words";
import { Notice } from "@/ui/Notice";
import { Tag } from "@/ui/Tag";
import type { Tone } from "@/ui/theme";

type Access = Pick<CanyonSummary, "access" | "closedPeriod" | "accessCheckedOn">;

type NotedAccess = Access & { accessNote: string | null };

const TONES: Record<AccessToday["state"], Tone> = {
  unknown: "neutral",
  open: "good",
  restricted: "caution",
  closed: "alarm",
  closedPeriod: "alarm",
};

function nameOf(access: AccessToday, { t, dates }: Words): string {
  if (access.state !== "closedPeriod") return t(`canyon.access.${access.state}`);
  return t("overview.closedUntil", { day: dates.monthDay(access.until) });
}

/** Whether entry is restricted or forbidden today. */
export function isRegulated(canyon: Access): boolean {
  const { state } = accessOn(canyon, today());
  return state !== "open" && state !== "unknown";
}

export function describeCheck({ accessCheckedOn }: Access, { t, dates }: Words): string {
  return accessCheckedOn
    ? t("overview.checkedOn", { day: dates.day(accessCheckedOn) })
    : t("overview.neverChecked");
}

/** The author's note, over the day on which it was checked. */
export function describeAccessNote(canyon: NotedAccess, words: Words): string {
  return [canyon.accessNote, describeCheck(canyon, words)].filter(Boolean).join("\n");
}

export function AccessTag({ canyon }: { canyon: Access }): ReactElement {
  const access = accessOn(canyon, today());
  return <Tag tone={TONES[access.state]} label={nameOf(access, useWords())} />;
}

/** Shows only when entry is restricted or forbidden today. */
export function AccessNotice({ canyon }: { canyon: NotedAccess }): ReactElement | null {
  const words = useWords();
  if (!isRegulated(canyon)) return null;
  const access = accessOn(canyon, today());
  return (
    <Notice
      tone={TONES[access.state]}
      title={nameOf(access, words)}
      text={describeAccessNote(canyon, words)}
    />
  );
}
