import { COMMITMENTS, formatDuration, GRADES, type GradeRange, METRES_PER_FOOT } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { MONTHS } from "@/i18n/dates";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Choices } from "@/ui/Chip";
import { Muted } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { type Filters, SWITCHES, setFilters, useFilters } from "./filters";
import { RegionFilter } from "./RegionFilter";
import { useSearchResults } from "./useSearchResults";
import { sortByDistance } from "./whereabouts";

const TIMES = [120, 180, 240, 300, 360, 480, 600];
const ROPES = {
  metric: [20, 30, 40, 50, 60, 80, 100, 120],
  imperial: [75, 100, 150, 200, 300, 400].map((feet) => Math.round(feet * METRES_PER_FOOT * 100) / 100),
};
const ONLY = ["oneCar", ...SWITCHES] as const;
const SORTS = ["match", "distance", "report", "time"] as const;

export function FilterSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t, measures, dates, units } = useWords();
  const filters = useFilters();
  const count = useSearchResults().length;
  const toggle =
    <Name extends keyof Filters>(name: Name) =>
    (value: Filters[Name]): void =>
      setFilters({ [name]: filters[name] === value ? undefined : value });
  const footer = (
    <>
      <Button
        mode="text"
        label={t("search.clear")}
        onPress={() => useFilters.setState({ q: filters.q }, true)}
      />
      <Button mode="filled" label={t("search.show", { count })} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t("search.filters")} onClose={onClose} footer={footer}>
      <Muted>{t("search.help")}</Muted>
      <Range
        label={t("canyon.grade.vertical")}
        scale={GRADES}
        range={filters.vertical}
        onChange={toggle("vertical")}
      />
      <Range
        label={t("canyon.grade.aquatic")}
        scale={GRADES}
        range={filters.aquatic}
        onChange={toggle("aquatic")}
      />
      <Range
        label={t("canyon.grade.commitment")}
        scale={COMMITMENTS}
        range={filters.commitment}
        onChange={toggle("commitment")}
      />
      <Choices
        label={t("search.maxTime")}
        options={TIMES}
        name={formatDuration}
        value={filters.maxTotalMin ?? null}
        onPress={toggle("maxTotalMin")}
      />
      <RegionFilter region={filters.region} onPress={toggle("region")} />
      <Choices
        label={t("search.rope")}
        options={ROPES[units]}
        name={measures.height}
        value={filters.maxRopeM ?? null}
        onPress={toggle("maxRopeM")}
      />
      <Choices
        label={t("search.month")}
        options={MONTHS}
        name={dates.month}
        value={filters.month ?? null}
        onPress={toggle("month")}
      />
      <Choices
        label={t("search.only.title")}
        options={ONLY}
        name={(name) => t(`search.only.${name}`)}
        value={ONLY.filter((name) => filters[name])}
        onPress={(name) => toggle(name)(true)}
      />
      <Choices
        label={t("search.sort.title")}
        options={SORTS}
        name={(sort) => t(`search.sort.${sort}`)}
        value={SORTS.find((sort) => sort === filters.sort) ?? "match"}
        onPress={(sort) =>
          sort === "distance" ? sortByDistance() : setFilters({ sort: sort === "match" ? undefined : sort })
        }
      />
    </Sheet>
  );
}

type RangeProps<Grade> = {
  label: string;
  scale: readonly Grade[];
  range: GradeRange<Grade> | undefined;
  onChange(range: GradeRange<Grade> | undefined): void;
};

/** A press outside the range stretches it; one on an end shortens it; one inside starts again from there. */
function Range<Grade extends number | string>({
  label,
  scale,
  range,
  onChange,
}: RangeProps<Grade>): ReactElement {
  const chosen: readonly Grade[] = range
    ? scale.slice(scale.indexOf(range.min), scale.indexOf(range.max) + 1)
    : [];
  const press = (grade: Grade): void => {
    const isEnd = grade === range?.min || grade === range?.max;
    const ends = isEnd
      ? chosen.filter((each) => each !== grade)
      : scale.filter((each) => each === grade || (!chosen.includes(grade) && chosen.includes(each)));
    const min = ends[0];
    const max = ends[ends.length - 1];
    onChange(min && max ? { min, max } : undefined);
  };
  return <Choices fill label={label} options={scale} name={String} value={chosen} onPress={press} />;
}
