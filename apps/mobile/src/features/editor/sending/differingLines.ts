import { formatDuration, formatPosition, trackLengthM } from "@canyon-topo/core";
import { describeObstacles } from "@canyon-topo/core/topo";
import type { Words } from "@/i18n/words";
import { isSegment, legOf, type Part, type Version } from "../draft/content";
import type { Content } from "../draft/format";
import type { Side } from "./conflict";

type Wording = { [Field in keyof Content]?: (value: NonNullable<Content[Field]>) => string | string[] };

/** Fields that are left out read as they are. */
function wordingOf(words: Words): Wording {
  const { t, measures, dates } = words;
  return {
    approachMin: formatDuration,
    descentMin: formatDuration,
    returnMin: formatDuration,
    dropM: measures.height,
    statedRopeM: measures.rope,
    equipment: (items) => items,
    departureParking: formatPosition,
    start: formatPosition,
    end: formatPosition,
    arrivalParking: formatPosition,
    pois: (pois) =>
      pois.map(({ kind, name, position }) =>
        [t(`canyon.poi.${kind}`), name, position && formatPosition(position)].filter(Boolean).join(" · "),
      ),
    obstacles: (obstacles) =>
      describeObstacles(obstacles, words).map(({ spoken, note }) => `${spoken} ${note ?? ""}`.trim()),
    access: (state) => t(`canyon.access.${state}`),
    closedPeriod: ({ from, to }) => `${dates.monthDay(from)} – ${dates.monthDay(to)}`,
    accessCheckedOn: dates.day,
    bestMonths: (months) => months.map(dates.month).join(", "),
    damUpstream: (answer) => t(answer ? "common.yes" : "common.no"),
  };
}

function linesOf(part: Part, { content, tracks }: Version, words: Words): string[] {
  const { t, measures } = words;
  if (isSegment(part)) {
    const track = legOf(tracks, part);
    if (!track?.points[0]) return [];
    const size = {
      length: measures.distance(trackLengthM(track)),
      points: measures.number(track.points.length),
    };
    return [`${t("editor.tracks.size", size)} · ${formatPosition(track.points[0])} →`];
  }
  const value = content[part];
  const word = (wordingOf(words)[part] ?? String) as (value: unknown) => string | string[];
  return value === null
    ? []
    : [word(value)].flat().flatMap((text) => text.split("\n").filter((line) => line.trim()));
}

/** Each line with the one before it, and without its number: a move then shows, and mere renumbering does not. */
function inContext(lines: string[]): string[] {
  const bare = lines.map((line) => line.replace(/^\d+\. /, ""));
  return bare.map((line, index) => `${bare[index - 1] ?? ""}\n${line}`);
}

/** A part in words, for each side. Lines that both have are left out, so that a long part shows what changed. */
export function differingLines(
  part: Part,
  versions: Record<Side, Version>,
  words: Words,
): Record<Side, string[]> {
  const mine = linesOf(part, versions.mine, words);
  const theirs = linesOf(part, versions.theirs, words);
  const own = (lines: string[], others: string[]): string[] => {
    if (lines.length === 0) return [words.t("editor.conflict.empty")];
    const shared = new Set(inContext(others));
    const keys = inContext(lines);
    const marked = lines.map((line, index) =>
      lines.length > 1 && shared.has(keys[index] ?? "") ? "…" : line,
    );
    return marked.filter((line, index) => line !== "…" || marked[index - 1] !== "…");
  };
  return { mine: own(mine, theirs), theirs: own(theirs, mine) };
}
