import { figureOf, skipping } from "./context";
import type { Figure } from "./figures";
import type { Name } from "./names";
import type { Length, Term } from "./terms";

export const MAX_COPIES = 9;

function countOf(term: Term | undefined): number | undefined {
  const count = term?.kind === "count" ? term.count : term?.kind === "length" && !term.unit && term.values[0];
  return count && Number.isInteger(count) && count > 1 && count <= MAX_COPIES ? count : undefined;
}

const isLink = (term: Term | undefined, ...links: string[]): boolean =>
  term?.kind === "link" && links.includes(term.link);

/** The lengths listed after a plural, and where they end: "rappels de 10, 20 et 35 m", "raps (20ft and 60ft)". */
function listedAfter(terms: readonly Term[], at: number): { figures: Figure[]; end: number } {
  const own = figureOf(terms, at);
  const figures: Figure[] = own ? [own] : [];
  let end = at + 1;
  while (figures.length <= MAX_COPIES) {
    const [mark, length] = [terms[end], terms[end + 1]];
    const leads = isLink(mark, "comma", "then", "open") || (mark?.kind === "filler" && mark.mark);
    if (!leads || length?.kind !== "length") break;
    figures.push(length);
    end += 2;
  }
  return { figures, end: end + Number(isLink(terms[end], "close")) };
}

/** The terms from a count to its plural and its heights, rewritten as obstacles in the singular. */
function seriesAt(terms: readonly Term[], at: number): { terms: Term[]; end: number } | undefined {
  const count = terms[at] as Term;
  const copies = countOf(count);
  if (!copies) return undefined;
  const plural = skipping(["describing", "about", "length", "times"], terms, at + 1);
  if (plural?.kind !== "name" || !plural.plural) return undefined;
  const pluralAt = terms.indexOf(plural, at);
  const { figures, end } = listedAfter(terms, pluralAt);
  const unit = figures.at(-1)?.unit;
  const describing = terms
    .slice(at + 1, pluralAt)
    .filter(({ kind }) => kind === "describing" || kind === "about");
  const between = terms.slice(at + 1, pluralAt).filter((term) => term.kind === "length");

  // After an obstacle they may be its pitches, and in "2 rappels de 30m max" that is no height.
  const before = skipping(["filler"], terms, at - 1, -1);
  const after = skipping(["filler"], terms, end);
  const standsAlone =
    (!before || isLink(before, "then")) && (!after || ["link", "bank", "anchor"].includes(after.kind));
  const isSure =
    unit && figures.every(({ doubtful }) => !doubtful) && between.every((term) => figures.includes(term));
  if (!standsAlone || !isSure || (figures.length !== 1 && figures.length !== copies))
    return {
      terms: [
        {
          kind: "foreign",
          falls: plural.type === "rappel",
          start: count.start,
          end: (terms[end - 1] as Term).end,
        },
      ],
      end,
    };

  const named = (figure: Figure): Name => ({
    ...plural,
    plural: undefined,
    ranked: undefined,
    figure: { ...figure, unit: figure.unit ?? unit },
    start: Math.min(plural.start, figure.start),
    end: Math.max(plural.end, figure.end),
  });
  const [first, ...others] = figures as [Figure, ...Figure[]];
  if (others.length === 0) {
    const times: Length = { ...count, kind: "length", values: [copies], unit: undefined, doubtful: false };
    return {
      terms: [...describing, times, { kind: "times", start: count.end, end: count.end }, named(first)],
      end,
    };
  }
  const rest = others.flatMap((figure): Term[] => [
    { kind: "link", link: "then", start: figure.start, end: figure.start },
    { ...named(figure), start: figure.start, wording: undefined },
  ]);
  return { terms: [...describing, named(first), ...rest], end };
}

function countBefore(terms: readonly Term[], at: number): number | undefined {
  const previous = terms[at - 1];
  if (previous?.kind === "count") return previous.count;
  if (previous?.kind === "times") return countOf(terms[at - 2]);
  const isPartitive = previous?.kind === "filler" && previous.measures && terms[at - 2]?.kind === "word";
  return isPartitive ? countOf(terms[at - 3]) : undefined;
}

/** "2x30m", "two 30ft stages" and "2 longueurs de 30 m" are stages, unless the words show a rope. */
function asStages(terms: readonly Term[], at: number): Term {
  const length = terms[at] as Term;
  if (length.kind !== "length" || !length.unit || length.doubtful) return length;
  const count = countBefore(terms, at);
  const [value = 0] = length.values;
  return count ? { ...length, values: [value, value * count], doubtful: true, staged: true } : length;
}

/** "3 rappels de 10m" and "two 30ft raps" as that many obstacles. Other plurals name none. */
export function withSeries(terms: readonly Term[]): Term[] {
  const read: Term[] = [];
  for (let at = 0; at < terms.length; ) {
    const term = terms[at] as Term;
    const series = seriesAt(terms, at);
    if (series) read.push(...series.terms);
    else if (term.kind !== "name" || !term.plural) read.push(asStages(terms, at));
    // Several rappels must never sink into a note.
    else if (term.type === "rappel")
      read.push({ kind: "foreign", falls: true, start: term.start, end: term.end });
    else read.push({ kind: "word", start: term.start, end: term.end });
    at = series?.end ?? at + 1;
  }
  return read;
}
