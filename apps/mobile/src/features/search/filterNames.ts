import { formatDuration, type GradeRange } from "@canyon-topo/core";
import { GRADE_AXES, GRADE_PREFIX } from "@/features/canyon/GradeBadge";
import type { Words } from "@/i18n/words";
import type { Filters } from "./filters";

type ActiveFilter = { name: keyof Filters; label: string };

const span = ({ min, max }: GradeRange<number | string>): string =>
  min === max ? `${min}` : `${min}–${max}`;

/** The filters that are set and have no chip of their own, each in a few words. */
export function activeFilters(filters: Filters, { t, measures, dates }: Words): ActiveFilter[] {
  const { maxTotalMin, maxRopeM, month, region, oneCar, sort } = filters;
  const labels: [keyof Filters, string | false | undefined][] = [
    ...GRADE_AXES.map((axis): [keyof Filters, string | undefined] => [
      axis,
      filters[axis] && GRADE_PREFIX[axis] + span(filters[axis]),
    ]),
    ["maxTotalMin", maxTotalMin !== undefined && t("search.upTo", { limit: formatDuration(maxTotalMin) })],
    ["region", region],
    ["sort", (sort === "report" || sort === "time") && t(`search.sort.${sort}`)],
    ["maxRopeM", maxRopeM !== undefined && t("search.withRope", { length: measures.height(maxRopeM) })],
    ["month", month !== undefined && t("search.inMonth", { month: dates.month(month) })],
    ["oneCar", oneCar && t("search.only.oneCar")],
    ["notClosed", filters.notClosed && t("search.only.notClosed")],
  ];
  return labels.flatMap(([name, label]) => (label ? { name, label } : []));
}
