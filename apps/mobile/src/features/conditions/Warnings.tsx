import { type Canyon, type Conditions, isRecentWarning, type Report, warningKind } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { today } from "@/i18n/dates";
import { useWords } from "@/i18n/words";
import { Notice } from "@/ui/Notice";
import { describeVisit, recentWarning } from "./tags";
import { type ReportsView, useConditions, useReports } from "./useReports";

const MOST_SHOWN = 3;

type Warning = NonNullable<Conditions["latestWarning"]> & { id: string; text?: string };

type Props = {
  conditions: Conditions;
  view: ReportsView;
  /** A report that is on screen beside these, and need not be quoted twice. */
  beside?: Report;
};

export function CanyonWarnings({ canyon }: { canyon: Canyon }): ReactElement {
  const view = useReports(canyon);
  return <Warnings conditions={useConditions(canyon, view)} view={view} />;
}

/** The past week's warnings, whatever was reported since. Neither flags nor a block make one vanish. */
export function Warnings({ conditions, view: { copy, reports }, beside }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const known: Warning[] = [
    ...(copy?.reports ?? []).flatMap((report) => {
      const { id, visitDate, text } = report;
      const kind = warningKind(report);
      return kind ? { id, visitDate, kind, text: reports.includes(report) ? text : undefined } : [];
    }),
    ...(copy?.underReview ?? []).map(({ id, visitDate }) => ({
      id,
      visitDate,
      kind: "under_review" as const,
    })),
  ].filter(({ visitDate }) => isRecentWarning(visitDate, today()));
  // The catalogue may know of a warning whose report has not reached the device.
  const latest = recentWarning(conditions);
  if (
    latest &&
    !known.some(({ kind, visitDate }) => kind === latest.kind && visitDate === latest.visitDate)
  ) {
    known.push({ id: "latest", ...latest });
  }
  const warnings = known
    .filter(({ id }) => id !== beside?.id)
    .sort((a, b) => b.visitDate.localeCompare(a.visitDate));
  return (
    <>
      {warnings.slice(0, MOST_SHOWN).map(({ id, kind, visitDate, text }) => (
        <Notice
          key={id}
          tone={kind === "under_review" ? "caution" : "danger"}
          title={t(`conditions.warning.${kind}`)}
          text={[describeVisit(visitDate, words), text].filter(Boolean).join("\n")}
        />
      ))}
      {warnings.length > MOST_SHOWN && (
        <Notice tone="danger" text={t("conditions.warning.more", { count: warnings.length - MOST_SHOWN })} />
      )}
    </>
  );
}
